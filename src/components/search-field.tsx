import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  onChangeText(query: string): void;
}

/** Owns its text: a value passed through a sheet's portal arrives late and moves the cursor. */
export function SearchField({ label, onChangeText }: SearchFieldProps): ReactNode {
  const [query, setQuery] = useState('');

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    onChangeText(nextQuery);
  }

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={query}
      onChangeText={changeQuery}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" color="muted" />
        </View>
      }
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear"
            color="muted"
            onPress={() => changeQuery('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: { paddingLeft: spacing.sm },
});
