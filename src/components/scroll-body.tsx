import { createContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

import { useGutter } from './use-gutter';

/** Room for the hint or error under a focused field. */
const FIELD_MESSAGE_HEIGHT = 48;

/** Scrolls a descendant of the enclosing `ScrollBody` into view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollBodyProps {
  /** The height of the footer that sits on top of the open keyboard. */
  footerHeight: number;
  children: ReactNode;
}

export function ScrollBody({ footerHeight, children }: ScrollBodyProps): ReactNode {
  const gutter = useGutter();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View): void {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingHorizontal: gutter }]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
