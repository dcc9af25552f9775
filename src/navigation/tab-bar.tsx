import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { NewInvoiceButton } from './new-invoice-button';
import { TabButton } from './tab-button';

export const TABS = [
  { name: '(dashboard)', label: 'Dashboard', icon: 'grid' },
  { name: '(documents)', label: 'Documents', icon: 'document-text' },
  { name: '(clients)', label: 'Clients', icon: 'people' },
  { name: '(more)', label: 'More', icon: 'ellipsis-horizontal-circle' },
] as const;

interface TabBarSlots {
  /** Shown above the tabs, on every screen of every tab. */
  strip?: ReactNode;
  /** The badge of the Documents tab. */
  overdueCount?: number;
}

export function TabBar({
  state,
  navigation,
  insets,
  strip,
  overdueCount,
}: BottomTabBarProps & TabBarSlots): ReactNode {
  const colors = useColors();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedName = state.routes[state.index]?.name;

  function selectTab(name: string): void {
    // Reading `state` here would render every tab again on each navigation.
    const { routes, index } = navigation.getState();
    const target = routes.find((route) => route.name === name)?.key;
    // The selected tab's stack handles this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== routes[index]?.name) navigation.navigate(name);
  }

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}
    >
      {strip ? (
        <View style={[styles.band, { borderColor: colors.border }]}>
          <View style={styles.column}>{strip}</View>
        </View>
      ) : null}
      <View style={[styles.band, { borderColor: colors.border }]}>
        <View role="tablist" style={[styles.column, styles.tabs]}>
          {TABS.map(({ name, label, icon }, index) => (
            <Fragment key={name}>
              {index === TABS.length / 2 && <View style={styles.addButtonGap} />}
              <TabButton
                name={name}
                label={label}
                icon={name === selectedName ? icon : `${icon}-outline`}
                isSelected={name === selectedName}
                overdueCount={name === '(documents)' ? overdueCount : 0}
                onSelect={selectTab}
              />
            </Fragment>
          ))}
        </View>
        <NewInvoiceButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tabs: { flexDirection: 'row' },
  addButtonGap: { width: '17%' },
});
