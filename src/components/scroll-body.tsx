import {
  createContext,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, TextInput, View, type HostInstance } from 'react-native';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

import { useGutter } from './use-gutter';

/** Room for the label above a field, or for the hint or error under it. */
const FIELD_MARGIN = 48;

/** Scrolls a descendant of the enclosing scroll body into view. */
export const ScrollToViewContext = createContext<((view: HostInstance) => void) | null>(null);

function scrollToDescendant(
  scrollView: ScrollView | null,
  content: View | null,
  view: HostInstance | null,
): void {
  if (scrollView === null || content === null || view === null) return;
  view.measureLayout(content, (_left, top) =>
    scrollView.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) }),
  );
}

interface ScrollBodyProps {
  /** The height of the footer that sits on top of the open keyboard. */
  footerHeight: number;
  children: ReactNode;
}

export function ScrollBody({ footerHeight, children }: ScrollBodyProps): ReactNode {
  const gutter = useGutter();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: HostInstance): void {
    scrollToDescendant(scrollViewRef.current, contentRef.current, view);
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      testID="scroll-body"
      bottomOffset={footerHeight + FIELD_MARGIN}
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

/** The keyboard shrinks a sheet, so its focused field is scrolled into view on each resize. */
export function SheetScrollBody({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: HostInstance | null): void {
    scrollToDescendant(scrollViewRef.current, contentRef.current, view);
  }

  function scrollToFocusedInput(): void {
    if (KeyboardController.isVisible()) scrollToView(TextInput.State.currentlyFocusedInput());
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.sheetContent}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  sheetContent: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
