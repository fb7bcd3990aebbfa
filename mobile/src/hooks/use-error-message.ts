import { useTranslation } from 'react-i18next';
import type { AppErrorCode } from '../services/index.ts';

export function useErrorMessage(): (code: AppErrorCode) => string {
  const { t } = useTranslation();
  return (code) => t(`errors.${code}`);
}
