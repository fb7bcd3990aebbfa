import type { FieldEvidence } from '@cuadre/core';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Text } from '../../../components/ui/index.ts';

interface ConfidenceMarkerProps {
  evidence: FieldEvidence | undefined;
  /** False once a save or a move has resolved the reader's flag. */
  isUncertain: boolean;
}

export function ConfidenceMarker({ evidence, isUncertain }: ConfidenceMarkerProps): ReactNode {
  const { t } = useTranslation();
  if (!evidence) return null;
  if (evidence.needsReview) {
    const label =
      evidence.confidence === 0 ? t('review.confidence.notFound') : t('review.confidence.low');
    return isUncertain && <Badge tone="warning" icon={Eye} label={label} />;
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon icon={Check} tone="valid" size={14} />
      <Text variant="tag" tone="valid">
        {t('review.confidence.high')}
      </Text>
    </View>
  );
}
