import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Input } from './TextField.tsx';

interface SearchInputProps {
  value: string;
  onChange: (query: string) => void;
  placeholder?: string;
  onSubmit?: () => void;
}

export function SearchInput({
  value,
  onChange,
  placeholder,
  onSubmit,
}: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={Search} tone="muted" size={18} />}
      trailing={
        value !== '' && (
          <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
