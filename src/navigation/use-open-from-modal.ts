import { useNavigation, useNavigationContainerRef } from 'expo-router';

/**
 * Returns a function that closes every modal and opens a route, such as `documents/[documentId]`,
 * in the tab underneath. `router.replace` would put a second tab navigator on top of the first.
 */
export function useOpenFromModal(): (name: string, params: Record<string, string>) => void {
  const modalStack = useNavigation();
  const container = useNavigationContainerRef();
  return (name, params) => {
    modalStack.dispatch({ type: 'POP_TO_TOP' });
    // The container hands an action to the focused navigator, which is now the tab's stack.
    container.dispatch({ type: 'NAVIGATE', payload: { name, params } });
  };
}
