import type { ReceiptForm } from '@cuadre/core';
import Camera from 'lucide-react-native/icons/camera';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldMessageLine } from '../../components/ui/index.ts';
import { useOpenCapture } from '../../hooks/use-open-capture.ts';
import { useAppNavigation } from '../../navigation/routes.ts';

export function ExportBar({
  form,
  errorCount,
}: {
  form: ReceiptForm;
  errorCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openCapture = useOpenCapture();
  return (
    <>
      {errorCount > 0 && (
        <FieldMessageLine
          severity="error"
          text={t('formList.blockedByErrors', { count: errorCount })}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={Camera}
          label={t('home.capture')}
          className="flex-1"
          onPress={() => openCapture(form)}
        />
        <Button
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
