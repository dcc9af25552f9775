import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION, useConfirm } from '../confirm-dialog';

/** Asks before the screen is removed while `isDirty`. Call `allowRemoval` once the input is saved. */
export function useDiscardGuard(isDirty: boolean): { allowRemoval(): void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
