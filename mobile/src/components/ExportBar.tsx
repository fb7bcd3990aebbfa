import type { FilingForm } from '@cuadre/core';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation/routes.ts';
import { Button, FieldMessageLine, type Action } from './ui/index.ts';

interface ExportBarProps {
  form: FilingForm;
  errorCount: number;
  /** Adds a record to the form. */
  addAction: Action;
  /** Makes `addAction` the main one. Export still leads to the zero declaration. */
  isEmpty?: boolean;
  onShowErrors?: () => void;
}

export function ExportBar({
  form,
  errorCount,
  addAction,
  isEmpty = false,
  onShowErrors,
}: ExportBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {errorCount > 0 && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <FieldMessageLine
              severity="error"
              text={t('export.blockedByErrors', { count: errorCount })}
            />
          </View>
          {onShowErrors && (
            <Button
              variant="ghost"
              isCompact
              label={t('formList.showErrors')}
              className="-my-2"
              onPress={onShowErrors}
            />
          )}
        </View>
      )}
      <View className="flex-row gap-2">
        <Button {...addAction} variant={isEmpty ? 'primary' : 'secondary'} className="flex-1" />
        <Button
          variant={isEmpty ? 'secondary' : 'primary'}
          icon={Share}
          label={t('formList.export')}
          className="flex-1"
          isDisabled={errorCount > 0}
          onPress={() => navigation.navigate('Export', { form, start: 'now' })}
        />
      </View>
    </>
  );
}
