import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { LIST_TABS } from '../view/list-tabs';

import type { DocumentListType } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

/** Below this window width, the four labels fit only if the longest takes two lines. */
const MIN_SINGLE_LINE_WIDTH = 360;

interface TypeTabsProps {
  value: DocumentListType;
  onChange(type: DocumentListType): void;
}

/** Scrolls sideways where the four labels do not fit. */
export function TypeTabs({ value, onChange }: TypeTabsProps): ReactNode {
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Document type" style={styles.tabs}>
        {LIST_TABS.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, { borderColor: isSelected ? colors.accent : colors.border }]}
            >
              <Text variant="label" color={isSelected ? 'accent' : 'muted'} align="center">
                {isNarrow ? tab.label.replace(' ', '\n') : tab.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: spacing.xs },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 2,
  },
});
