import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/use-error-message.ts';
import { getErrorCode, type AppErrorCode } from '../services/index.ts';
import {
  loadAllBusinesses,
  selectAreAllBusinessesLoaded,
  useAppDispatch,
  useAppSelector,
} from '../store/index.ts';
import { RepairNotice } from './RepairNotice.tsx';
import { Banner, Spinner } from './ui/index.ts';

/** Renders `children` once the records of every business are loaded from the device. */
export function AllBusinessesLoader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isLoaded = useAppSelector(selectAreAllBusinessesLoaded);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);

  const loadBusinesses = useCallback(() => {
    dispatch(loadAllBusinesses()).catch((error: unknown) => setErrorCode(getErrorCode(error)));
  }, [dispatch]);
  useEffect(() => {
    if (!isLoaded) loadBusinesses();
  }, [isLoaded, loadBusinesses]);

  if (isLoaded) return children;
  if (errorCode === null) return <Spinner />;
  if (errorCode === 'storage_corrupt') return <RepairNotice />;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(errorCode)}
      action={{ label: t('common.retry'), onPress: loadBusinesses }}
    />
  );
}
