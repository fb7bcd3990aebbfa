import type { ImportNotice } from '@cuadre/core/spreadsheets';
import { useTranslation } from 'react-i18next';

export function useDescribeNotice(): (notice: ImportNotice) => string {
  const { t } = useTranslation();
  return ({ code, params = {} }) => t(`import.notices.${code}`, { replace: params });
}
