import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { DoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { Overlay, OVERLAY_ANIMATION_MS } from './overlay';
import { SheetScrollBody } from './scroll-body';
import { Text } from './text';
import { GutterContext } from './use-gutter';

import type { ReactNode } from 'react';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Pinned under the title. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false for a body that scrolls itself, such as a `List`. The sheet is then full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in `OverlayHost`, so they
 * do not see contexts that the screen provides, including the route's parameters.
 */
export function Sheet({
  title,
  onClose,
  toolbar,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay role="dialog" label={title} onDismiss={onClose}>
      {/* Reanimated ends an entering animation on the frame that the view had at its start. The
          keyboard or a query can resize the sheet meanwhile, so a full-size view slides instead. */}
      <Animated.View
        entering={SlideInDown.duration(OVERLAY_ANIMATION_MS)}
        exiting={SlideOutDown.duration(OVERLAY_ANIMATION_MS)}
        pointerEvents="box-none"
        style={styles.fill}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            style={[
              styles.sheet,
              !isScrollable && styles.fill,
              {
                backgroundColor: colors.page,
                borderColor: colors.border,
                paddingBottom: insets.bottom,
              },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
            <GutterContext value={spacing.lg}>
              {isScrollable ? (
                <SheetScrollBody>{children}</SheetScrollBody>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
            </GutterContext>
            {footer ? (
              <DoubleTapGuard style={[styles.footer, { borderColor: colors.border }]}>
                {footer}
              </DoubleTapGuard>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
