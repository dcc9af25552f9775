import { router } from 'expo-router';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { TabButton } from './tab-button';

export const TABS = [
  { name: '(dashboard)', label: 'Dashboard', icon: 'grid' },
  { name: '(documents)', label: 'Documents', icon: 'document-text' },
  { name: '(clients)', label: 'Clients', icon: 'people' },
  { name: '(more)', label: 'More', icon: 'ellipsis-horizontal-circle' },
] as const;

const ADD_BUTTON_SIZE = 54;
/** Less than the padding under the strip's text, which the button must not cover. */
const ADD_BUTTON_OVERHANG = 6;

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
        <Touchable
          aria-label="New invoice"
          onPress={() => router.navigate('/edit-document?type=invoice')}
          style={[styles.addButton, { backgroundColor: colors.accent }]}
        >
          <Icon name="add" size={30} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tabs: { flexDirection: 'row' },
  addButtonGap: { width: '17%' },
  addButton: {
    position: 'absolute',
    top: -ADD_BUTTON_OVERHANG,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
