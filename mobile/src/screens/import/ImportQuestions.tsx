import type { ImportAnswers } from '@cuadre/core/spreadsheets';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconTile, SegmentedControl, Text } from '../../components/ui/index.ts';
import type { TableImport } from './use-table-import.ts';

const ANSWER_OPTIONS: { [Id in keyof Required<ImportAnswers>]: Required<ImportAnswers>[Id][] } = {
  dateOrder: ['dayFirst', 'monthFirst'],
  separator: ['thousands', 'decimals'],
  amountBasis: ['beforeTaxes', 'withTaxes'],
  canceledStatus: ['paid', 'voided'],
  earlierInvoice: ['reported', 'notReported'],
};

/** Asks about what the file leaves ambiguous. No answer is preselected. */
export function ImportQuestions({ tableImport }: { tableImport: TableImport }): ReactNode {
  const { t } = useTranslation();
  const {
    plan,
    settings: { answers },
    updateSettings,
  } = tableImport;
  return plan?.questions.map(({ id, ...cell }) => (
    <Card key={id}>
      <View className="flex-row gap-3">
        <IconTile icon={CircleQuestionMark} tone={id in answers ? 'info' : 'warning'} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{t(`import.questions.${id}`)}</Text>
          <Text variant="small" tone="secondary">
            {t('import.questionExample', cell)}
          </Text>
        </View>
      </View>
      <SegmentedControl<string>
        label={t(`import.questions.${id}`)}
        options={ANSWER_OPTIONS[id].map((value) => ({
          value,
          label: t(`import.answers.${value}`),
        }))}
        value={answers[id] ?? ''}
        onChange={(answer) => updateSettings({ answers: { ...answers, [id]: answer } })}
      />
    </Card>
  ));
}
