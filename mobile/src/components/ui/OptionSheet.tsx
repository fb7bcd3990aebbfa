import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { createSearchMatcher } from './search.ts';
import { SearchInput } from './SearchInput.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

const MAX_OPTIONS_WITHOUT_SEARCH = 11;

export interface Option<Value extends string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** In a long list, the selected option would otherwise be out of view. */
function moveSelectedFirst<Value extends string>(
  options: readonly Option<Value>[],
  selectedValue?: Value | null,
): Option<Value>[] {
  return [
    ...options.filter(({ value }) => value === selectedValue),
    ...options.filter(({ value }) => value !== selectedValue),
  ];
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isMatch = createSearchMatcher(query);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const orderedOptions = isSearchable ? moveSelectedFirst(options, value) : options;
  const matchingOptions = orderedOptions.filter(({ label, description = '' }) =>
    isMatch(`${label} ${description}`),
  );

  const selectOption = (option: Option<Value>): void => {
    onClose();
    onSelect(option.value);
  };

  const selectFirstMatch = (): void => {
    if (query !== '' && matchingOptions[0]) selectOption(matchingOptions[0]);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        isSearchable && (
          <SearchInput value={query} onChange={setQuery} onSubmit={selectFirstMatch} />
        )
      }
      footer={footer}
    >
      <View role="radiogroup" aria-label={title} className="-mx-2 gap-0.5 pt-0.5">
        {matchingOptions.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              className={clsx(
                'min-h-12 flex-row items-center gap-3 rounded-control px-3 py-2 hover:bg-subtle active:bg-subtle',
                isSelected && 'bg-brand-tint',
              )}
            >
              <View className="flex-1">
                <Text
                  variant={isSelected ? 'strong' : 'body'}
                  tone={isSelected ? 'link' : 'primary'}
                >
                  {option.label}
                </Text>
                {option.description !== undefined && (
                  <Text variant="small" tone={isSelected ? 'secondary' : 'muted'}>
                    {option.description}
                  </Text>
                )}
              </View>
              {isSelected && <Icon icon={Check} tone="link" />}
            </Pressable>
          );
        })}
      </View>
      {matchingOptions.length === 0 && <Text tone="muted">{t('common.noResults')}</Text>}
    </Sheet>
  );
}
