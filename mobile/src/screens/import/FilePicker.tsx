import type { ImportForm } from '@cuadre/core/spreadsheets';
import { getDocumentAsync } from 'expo-document-picker';
import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Icon,
  Row,
  RowGroup,
  Text,
} from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveMonth } from '../../hooks/use-active-month.ts';
import { trackSystemDialog, useServices } from '../../services/index.ts';
import { setImportQueue, shareImportTemplate, useAppDispatch } from '../../store/index.ts';
import { useIsWideLayout } from '../../theme/hooks.ts';

const FEATURES = [
  { key: 'columns', icon: Columns3 },
  { key: 'duplicates', icon: CopyCheck },
  { key: 'consumer', icon: Sigma },
] as const;

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const { fileDrop } = useServices();
  const canDrop = useIsWideLayout() && fileDrop !== null;
  return (
    <Card>
      {canDrop ? (
        <View className="rounded-row border-2 border-dashed border-outline">
          <EmptyState
            icon={FileSpreadsheet}
            title={t('import.intro.dropTitle')}
            message={t('import.intro.formats')}
          />
        </View>
      ) : (
        <View className="-mx-4 -mt-2 border-b border-hairline">
          <Row
            icon={FileSpreadsheet}
            title={t('import.intro.title')}
            description={t('import.intro.formats')}
          />
        </View>
      )}
      {FEATURES.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3">
          <Icon icon={icon} tone="muted" />
          <Text variant="small" tone="secondary" className="flex-1">
            {t(`import.intro.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

interface FilePickerProps {
  /** The last file could not be read. `onSkip` continues with the next file of the queue. */
  failure?: { fileName: string; message: string; onSkip?: () => void };
}

export function FilePicker({ failure }: FilePickerProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { subtitle } = useActiveMonth();
  const templateDownload = useAction((form: ImportForm) => dispatch(shareImportTemplate(form)));
  const filePick = useAction(async () => {
    // No type filter: Android's providers report a CSV file under many types, or under none.
    const { assets } = await trackSystemDialog(() =>
      getDocumentAsync({ multiple: true, base64: false }),
    );
    if (assets) await dispatch(setImportQueue(assets));
  });

  return (
    <Screen
      title={t('import.title')}
      subtitle={subtitle}
      footer={<Button icon={FolderOpen} label={t('import.pickFile')} onPress={filePick.run} />}
    >
      {failure && (
        <Banner
          tone="error"
          title={t('import.readFailed', { fileName: failure.fileName })}
          message={failure.message}
          action={failure.onSkip && { label: t('import.nextFile'), onPress: failure.onSkip }}
        />
      )}
      <Introduction />
      <RowGroup title={t('import.templates.title')}>
        {(['606', '607'] as const).map((form) => (
          <Row
            key={form}
            icon={Download}
            title={t(`import.templates.${form}`)}
            onPress={() => templateDownload.run(form)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
