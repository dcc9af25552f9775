import { router, useNavigation, type Href } from 'expo-router';

/**
 * Returns a function that closes every modal and opens `path`, such as `/documents/1`, in the tab
 * underneath. `router.replace` would put a second tab navigator on top of the first.
 */
export function useOpenFromModal(): (path: `/${string}`) => void {
  const navigation = useNavigation();
  return (path) => {
    const tabsState = navigation.getState()?.routes[0]?.state;
    const tabName = tabsState?.routes[tabsState.index ?? 0]?.name ?? '(dashboard)';
    router.dismissAll();
    router.navigate(`/(protected)/(tabs)/${tabName}${path}` as Href);
  };
}
