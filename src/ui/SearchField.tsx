import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { commonStrings } from '@/i18n/common';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { useInputStyles } from './inputStyles';
import { layoutStyles } from './layout';
import { Text } from './Text';

interface SearchFieldProps extends InputProps {
  /** Also the accessible name, unless `aria-label` is set. */
  placeholder: string;
  value: string;
  onChangeText(query: string): void;
}

interface SearchButtonProps {
  /** The accessible name. */
  label: string;
  placeholder: string;
  onPress(): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            label={commonStrings.clearSearch}
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

/** Looks like a SearchField and opens a search screen. */
export function SearchButton({ label, placeholder, onPress }: SearchButtonProps): ReactNode {
  const inputStyles = useInputStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [inputStyles.box, inputStyles.padded, pressed && inputStyles.pressed]}
    >
      <Icon icon={Search} size={20} color="textSecondary" />
      <Text color="textSecondary" style={layoutStyles.fill}>
        {placeholder}
      </Text>
    </Pressable>
  );
}
