import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Checkbox,
  FieldMessageLine,
  Sheet,
  Text,
  useToast,
} from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useErrorMessage } from '../../hooks/use-error-message.ts';
import { usePlanId } from '../../hooks/use-plan-id.ts';
import { getErrorCode, useServices, type AppErrorCode } from '../../services/index.ts';
import { deleteAccount, useAppDispatch } from '../../store/index.ts';

function SubscriptionWarning(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const manageSubscription = useAction(async () => billing?.openSubscriptionSettings());
  return (
    <Banner
      tone="warning"
      message={t('deleteAccount.subscription')}
      action={billing ? { label: t('paywall.manage'), onPress: manageSubscription.run } : undefined}
    />
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const planId = usePlanId();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  const confirmDeletion = useAction(async () => {
    setErrorCode(null);
    try {
      await dispatch(deleteAccount());
      showToast({ message: t('deleteAccount.done') });
    } catch (error) {
      // A toast would appear behind the sheet.
      setErrorCode(getErrorCode(error));
    }
  });

  return (
    <Sheet
      title={t('deleteAccount.title')}
      onClose={onClose}
      footer={
        <>
          {errorCode && <FieldMessageLine severity="error" text={getErrorMessage(errorCode)} />}
          <Checkbox
            label={t('deleteAccount.acknowledge')}
            isChecked={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <Button
            variant="danger"
            label={t('deleteAccount.action')}
            isDisabled={!isAcknowledged}
            isLoading={confirmDeletion.isRunning}
            onPress={confirmDeletion.run}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text variant="small" tone="secondary">
        {t('deleteAccount.message')}
      </Text>
      {planId !== 'free' && <SubscriptionWarning />}
    </Sheet>
  );
}
