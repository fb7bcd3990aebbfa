import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/ui/index.ts';
import { useAction } from '../../hooks/use-action.ts';
import { useActiveBusiness } from '../../hooks/use-active-month.ts';
import {
  selectBusinesses,
  setActiveBusiness,
  useAppDispatch,
  useAppSelector,
} from '../../store/index.ts';

/** A spreadsheet seldom names its business, so a user with several confirms it here. */
export function BusinessField(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const business = useActiveBusiness();
  const businesses = useAppSelector(selectBusinesses);
  const businessSwitch = useAction((businessId: string) => dispatch(setActiveBusiness(businessId)));
  if (businesses.length < 2) return null;
  return (
    <SelectField
      label={t('import.settings.business')}
      options={businesses.map(({ id, name }) => ({ value: id, label: name }))}
      value={business.id}
      onChange={businessSwitch.run}
    />
  );
}
