import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.tsx';
import { AlertSheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Replaces `Alert.alert`, which does nothing in a browser. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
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
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={() => settleRequest(false)}
              />
            </>
          }
        >
          <Text tone="secondary">{request.message}</Text>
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
