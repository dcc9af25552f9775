import { StyleSheet, View } from 'react-native';

import { Text } from './text';

import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

interface RowAmountProps {
  /** Already formatted. */
  value: string;
  caption?: string;
  color?: ColorName;
}

/** A figure for the `trailing` slot of a `Row`. */
export function RowAmount({ value, caption, color }: RowAmountProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text isTabular variant="strong" color={color} align="right">
        {value}
      </Text>
      {caption ? (
        <Text isTabular variant="caption" color="muted" align="right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '60%', marginLeft: 'auto' },
});
