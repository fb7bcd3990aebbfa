import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWideLayout } from '../../theme/hooks.ts';
import { Button } from './Button.tsx';
import { AlertSheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface ConfirmOptions {
  title: string;
  message: string | ReactElement;
  confirmLabel: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Replaces `Alert.alert`, which does nothing in a browser. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  const settleRequest = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <AlertSheet
          title={request.title}
          onClose={() => settleRequest(false)}
          footer={
            <View className={isWide ? 'flex-row-reverse gap-2' : 'gap-2'}>
              <Button
                label={request.confirmLabel}
                className="min-w-32"
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={t('common.cancel')}
                className="min-w-32"
                variant="secondary"
                onPress={() => settleRequest(false)}
              />
            </View>
          }
        >
          {typeof request.message === 'string' ? (
            <Text tone="secondary">{request.message}</Text>
          ) : (
            request.message
          )}
        </AlertSheet>
      )}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}
