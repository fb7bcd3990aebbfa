import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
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

interface SwipeToDeleteProps {
  children: ReactNode;
  isEnabled: boolean;
  onDelete: () => void;
}

export function SwipeToDelete({ children, isEnabled, onDelete }: SwipeToDeleteProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  const handleOpen = (): void => {
    // The list recycles this view, so it must not stay open under another receipt.
    swipeableRef.current?.close();
    onDelete();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
