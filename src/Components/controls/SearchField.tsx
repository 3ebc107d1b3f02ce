import type { ReactElement } from 'react';
import { Icon } from '../primitives/Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

type SearchFieldProps = {
  autoFocus?: boolean;
  label: string;
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
};

export function SearchField({
  autoFocus,
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
}: SearchFieldProps): ReactElement {
  return (
    <Input
      autoFocus={autoFocus}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      onFocus={onFocus}
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
