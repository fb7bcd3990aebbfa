import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Card, Text, useConfirm, type Action } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { usePeriodFormatters } from '../../i18n/hooks.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import {
  discardRefusedWrite,
  retryRefusedWrite,
  selectBusiness,
  useAppDispatch,
  useAppSelector,
  type RefusedWrite,
} from '../../store/index.ts';

function getRecordTitle({ collection, record }: RefusedWrite, t: TFunction): string {
  switch (collection) {
    case 'businesses':
      return record.name;
    case 'receipts':
      return [t('syncStatus.receipt'), record.ncf, record.counterpartyName]
        .filter(Boolean)
        .join(' · ');
    case 'voidedNcfs':
      return t('syncStatus.voidedNcf', { ncf: record.ncf });
    case 'consumerTotals':
      return t('syncStatus.consumerTotal');
    case 'exportJobs':
      return t('syncStatus.exportJob', { form: record.form });
  }
}

function RecordLocation({ businessId, period }: { businessId: string; period: string }): ReactNode {
  const { formatPeriod } = usePeriodFormatters();
  const business = useAppSelector((state) => selectBusiness(state, businessId));
  return (
    <Text variant="small" tone="muted">
      {[business?.name, formatPeriod(period)].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** Returns the action that removes the cause of the refusal, if there is one. */
function useRemedy({ id, collection, errorCode }: RefusedWrite): Action | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (errorCode === 'quota_exceeded') {
    return { label: t('paywall.open'), onPress: () => navigation.navigate('Paywall') };
  }
  if (errorCode === 'invalid_request' && collection === 'receipts') {
    return {
      label: t('syncStatus.openReceipt'),
      onPress: () => navigation.navigate('Review', { receiptId: id }),
    };
  }
  return undefined;
}

export function RefusedWriteCard({ write }: { write: RefusedWrite }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const remedy = useRemedy(write);
  const retryWrite = useAction(() => dispatch(retryRefusedWrite(write.id)));

  const discardWrite = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('syncStatus.discardTitle'),
      message: t('syncStatus.discardMessage'),
      confirmLabel: t('syncStatus.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardRefusedWrite(write.id));
  });

  return (
    <Card>
      <View>
        <Text variant="strong" numberOfLines={3}>
          {getRecordTitle(write, t)}
        </Text>
        {write.collection === 'businesses' ? (
          <Text variant="small" tone="muted">
            {t('businessDetails.title')}
          </Text>
        ) : (
          <RecordLocation businessId={write.record.businessId} period={write.record.period} />
        )}
      </View>
      <Banner tone="warning" message={getErrorMessage(write.errorCode)} action={remedy} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          isCompact
          className="grow"
          label={t('common.retry')}
          isLoading={retryWrite.isRunning}
          onPress={retryWrite.run}
        />
        <Button
          variant="danger"
          isCompact
          className="grow"
          label={t('syncStatus.discard')}
          onPress={discardWrite.run}
        />
      </View>
    </Card>
  );
}
