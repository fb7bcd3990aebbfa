import type { ValidatedReceipt } from '@cuadre/core';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReceiptRow } from '../../components/ReceiptRow.tsx';
import { Icon } from '../../components/ui/index.ts';

function renderDeleteIndicator(): ReactNode {
  return (
    <View className="w-24 pl-2">
      <View className="flex-1 items-center justify-center rounded-row bg-error-fill">
        <Icon icon={Trash} tone="error" size={24} />
      </View>
    </View>
  );
}

interface SwipeableReceiptRowProps {
  receipt: ValidatedReceipt;
  note: string | undefined;
  isSelected: boolean | undefined;
  onPress: (receiptId: string) => void;
  onLongPress: (receiptId: string) => void;
  onDelete: (receiptId: string) => void;
}

export const SwipeableReceiptRow = memo(function SwipeableReceiptRow({
  onPress,
  onLongPress,
  onDelete,
  ...rowProps
}: SwipeableReceiptRowProps): ReactNode {
  const { t } = useTranslation();
  const receiptId = rowProps.receipt.id;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A swipe with a mouse ends in a click, which must not open the receipt.
  const hasSwipedRef = useRef(false);

  const resetSwipe = (): false => {
    hasSwipedRef.current = false;
    return false;
  };

  const handlePress = (): void => {
    if (!hasSwipedRef.current) onPress(receiptId);
    resetSwipe();
  };

  const handleOpen = (): void => {
    // The list recycles this view, so it must not stay open under another receipt.
    swipeableRef.current?.close();
    onDelete(receiptId);
  };

  return (
    <View className="px-4 pb-2" onStartShouldSetResponderCapture={resetSwipe}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        enabled={rowProps.isSelected === undefined}
        overshootRight={false}
        renderRightActions={renderDeleteIndicator}
        onSwipeableOpenStartDrag={() => {
          hasSwipedRef.current = true;
        }}
        onSwipeableWillOpen={handleOpen}
      >
        <ReceiptRow
          {...rowProps}
          onPress={handlePress}
          onLongPress={() => onLongPress(receiptId)}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(receiptId)}
        />
      </ReanimatedSwipeable>
    </View>
  );
});
