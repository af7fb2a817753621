import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from './button';
import { TextField } from './text-field';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  /** The accessible name. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
};

export function SearchField(props: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);

  function clearQuery() {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      {...props}
      ref={inputRef}
      hidesLabel
      icon={Search}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && <IconButton icon={X} label="Clear search" onPress={clearQuery} />
      }
    />
  );
}
