import { useRef, useState } from 'react';
import { useToast } from '../components/ui/index.ts';
import { AppError, getErrorCode, useServices } from '../services/index.ts';
import { useErrorMessage } from './use-error-message.ts';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Wraps a user's action so that a double tap runs it once and a failure is shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const { crashReporter } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let in a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  const run = async (...args: Args): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      const isUnexpected = error instanceof Error && !(error instanceof AppError);
      if (isUnexpected) crashReporter?.reportError(error);
      showToast({ tone: 'error', message: getErrorMessage(getErrorCode(error)) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning };
}
