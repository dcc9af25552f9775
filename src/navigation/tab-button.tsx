import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

import type { ReactNode } from 'react';

const MAX_BADGE_COUNT = 99;

interface TabButtonProps {
  name: string;
  label: string;
  icon: IconName;
  isSelected: boolean;
  overdueCount?: number;
  onSelect(name: string): void;
}

export function TabButton({
  name,
  label,
  icon,
  isSelected,
  overdueCount = 0,
  onSelect,
}: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={overdueCount > 0 ? `${label}, ${overdueCount} overdue` : label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
      {overdueCount > 0 && (
        <Badge size={18} allowFontScaling={false} style={styles.badge}>
          {overdueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : overdueCount}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  label: { fontSize: 11, lineHeight: 14 },
  badge: {
    position: 'absolute',
    top: 5,
    left: '55%',
    maxWidth: 40,
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
  },
});
