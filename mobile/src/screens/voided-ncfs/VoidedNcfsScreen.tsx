import {
  describeIssue,
  formatDay,
  validateVoidedNcfs,
  VOID_REASON_LABELS,
  type ValidatedVoidedNcf,
} from '@cuadre/core';
import FileX from 'lucide-react-native/icons/file-x';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedRows } from '../../components/PagedRows.tsx';
import { ExportBar } from '../../components/ExportBar.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, FieldMessageLine, Row } from '../../components/ui/index.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { useLanguage } from '../../i18n/hooks.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';

const INITIAL_ROW_COUNT = 50;

function VoidedNcfRow({ record }: { record: ValidatedVoidedNcf }): ReactNode {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [issue] = record.issues;
  return (
    <View>
      <Row
        title={record.ncf}
        description={`${formatDay(record.issueDate)} · ${VOID_REASON_LABELS[record.reason][language]}`}
        onPress={() => navigation.navigate('VoidedNcf', { voidedNcfId: record.id })}
      />
      {issue && (
        <View className="px-4 pb-3">
          <FieldMessageLine severity={issue.severity} text={describeIssue(issue, language)} />
        </View>
      )}
    </View>
  );
}

export function VoidedNcfsScreen({ navigation }: ScreenProps<'VoidedNcfs'>): ReactNode {
  const { t } = useTranslation();
  const month = useActiveMonth();
  const records = useMemo(
    () =>
      validateVoidedNcfs(month)
        .filter(({ period }) => period === month.period)
        .reverse()
        // A long list shows only its first rows, so those that block the export come first.
        .sort((left, right) => Number(right.status === 'error') - Number(left.status === 'error')),
    [month],
  );
  const errorCount = records.filter(({ status }) => status === 'error').length;

  const footer = (
    <ExportBar
      form="608"
      errorCount={errorCount}
      isEmpty={records.length === 0}
      addAction={{
        icon: Plus,
        label: t('voidedNcfs.add'),
        onPress: () => navigation.navigate('VoidedNcf'),
      }}
    />
  );

  return (
    <Screen title={`608 · ${t('forms.608')}`} subtitle={month.subtitle} footer={footer}>
      {records.length === 0 && (
        <EmptyState
          icon={FileX}
          title={t('voidedNcfs.emptyTitle')}
          message={t('voidedNcfs.emptyMessage')}
        />
      )}
      <PagedRows
        title={t('voidedNcfs.count', { count: records.length })}
        items={records}
        initialCount={INITIAL_ROW_COUNT}
        renderRow={(record) => <VoidedNcfRow key={record.id} record={record} />}
      />
    </Screen>
  );
}
