import type { ColumnId, ImportForm } from '@cuadre/core/spreadsheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SelectField, Sheet, Text, type Option } from '../../components/ui/index.ts';
import type { TableImport } from './use-table-import.ts';

const EXAMPLE_LENGTH = 40;

interface ColumnsSheetProps {
  form: ImportForm;
  tableImport: TableImport;
  onClose: () => void;
}

export function ColumnsSheet({ form, tableImport, onClose }: ColumnsSheetProps): ReactNode {
  const { t } = useTranslation();
  const {
    spreadsheets,
    table,
    settings: { mapping },
    updateSettings,
  } = tableImport;
  const options = (['ignored', ...spreadsheets.listColumnIds(form)] as const).map(
    (value): Option<ColumnId | 'ignored'> => ({ value, label: t(`import.columns.${value}`) }),
  );

  /** The column that had `columnId` before loses it. */
  const assignColumn = (columnIndex: number, columnId: ColumnId | null): void => {
    const updatedMapping = mapping.map((id) => (id === columnId ? null : id));
    updatedMapping[columnIndex] = columnId;
    updateSettings({ mapping: updatedMapping });
  };

  const describeFirstValue = (columnIndex: number): string | undefined => {
    const cell = table.rows.find(({ cells }) => cells[columnIndex])?.cells[columnIndex];
    return cell
      ? t('import.settings.example', { value: String(cell).slice(0, EXAMPLE_LENGTH) })
      : undefined;
  };

  return (
    <Sheet
      title={t('import.settings.columns')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text variant="small" tone="secondary">
        {t('import.settings.columnsHint')}
      </Text>
      {mapping.map((columnId, columnIndex) => (
        <SelectField
          key={columnIndex}
          label={spreadsheets.getColumnName(table, columnIndex)}
          hint={describeFirstValue(columnIndex)}
          options={options}
          value={columnId ?? 'ignored'}
          onChange={(value) => assignColumn(columnIndex, value === 'ignored' ? null : value)}
        />
      ))}
    </Sheet>
  );
}
