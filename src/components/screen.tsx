import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollBody } from './scroll-body';
import { useGutter } from './use-gutter';

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Pinned under the header: a search field, filters or a period switch. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Pass false for a body that scrolls itself, such as a `List`. It then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  toolbar,
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const colors = useColors();
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View
      role="main"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      <View style={{ paddingHorizontal: gutter }}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollBody footerHeight={footer ? footerHeight : 0}>{children}</ScrollBody>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: colors.page,
                borderColor: colors.border,
                paddingHorizontal: gutter,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
