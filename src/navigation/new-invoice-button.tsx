import { router, useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DoubleTapGuard } from '@/components/double-tap-guard';
import { Icon } from '@/components/icon';
import { OverlayStackContext } from '@/components/overlay';
import { Touchable } from '@/components/touchable';
import { FLOATING_SHADOW, radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

const SIZE = 54;
/** Less than the padding under the strip's text, which the button must not cover. */
const OVERHANG = 6;

export function NewInvoiceButton(): ReactNode {
  const colors = useColors();
  const hasOverlay = Boolean(use(OverlayStackContext)?.overlayIds.length);
  const isCovered = !useIsFocused() || hasOverlay;
  return (
    // The button lies under every form's Save, so the guard restarts when a form closes.
    <DoubleTapGuard key={String(isCovered)} style={styles.container}>
      <Touchable
        aria-label="New invoice"
        onPress={() => router.navigate('/edit-document?type=invoice')}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        <Icon name="add" size={30} color="onAccent" />
      </Touchable>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: -OVERHANG },
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
