import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION, useConfirm } from '../confirm-dialog';

/**
 * Asks before the screen is removed while `isDirty`. Call `allowRemoval` once the input is saved.
 *
 * @param confirmRemoval Replaces the question, and resolves to whether the screen may close.
 */
export function useDiscardGuard(
  isDirty: boolean,
  confirmRemoval?: () => Promise<boolean>,
): { allowRemoval(): void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const mayRemove =
      isRemovalAllowedRef.current || (await (confirmRemoval?.() ?? confirm(DISCARD_CONFIRMATION)));
    if (mayRemove) navigation.dispatch(data.action);
  });

  return {
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
