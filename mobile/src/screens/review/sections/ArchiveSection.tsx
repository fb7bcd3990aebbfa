import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text } from '../../../components/ui/index.ts';
import { useAction } from '../../../hooks/use-action.ts';
import { useServices } from '../../../services/index.ts';
import type { ReceiptFiles } from '../../../store/index.ts';
import { useReceiptEditor } from '../editor/use-receipt-editor.ts';

export function ArchiveSection({ files }: { files: ReceiptFiles }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { awaiting, filePath } = useReceiptEditor().receipt;
  const opening = useAction((path: string) => sharing.openArchivedFile(path));
  if (files.status === 'loading' || files.status === 'none') return null;

  if (files.status !== 'available') {
    return (
      <Card title={t('review.sections.file')}>
        {filePath !== null && (
          <Text variant="caption" tone="secondary" selectable>
            {filePath}
          </Text>
        )}
        <Text variant="small" tone="muted">
          {t(`review.file.${files.status}`)}
        </Text>
      </Card>
    );
  }
  return (
    <Card title={t('review.sections.file')}>
      {files.paths.map((path) => (
        <View key={path} className="flex-row items-center gap-3">
          <Text variant="caption" tone="secondary" selectable className="min-w-0 flex-1">
            {awaiting === null ? path : t('review.file.notArchived')}
          </Text>
          <Button
            variant="secondary"
            isCompact
            icon={ExternalLink}
            label={t('review.file.open')}
            onPress={() => opening.run(path)}
          />
        </View>
      ))}
    </Card>
  );
}
