import type { ReactElement } from 'react';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useIsNarrowWindow } from './useWindowClass';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A search input with a clear button; `label` is its accessible name and default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { label, value, onChangeText } = props;
  const isNarrow = useIsNarrowWindow();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={isNarrow ? 'Search' : label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            tone="neutral"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
