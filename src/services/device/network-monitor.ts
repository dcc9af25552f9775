import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToReconnect(listener) {
      let previousState: NetInfoState | undefined;
      // The first event reports the current state, not a change.
      return NetInfo.addEventListener((state) => {
        const isNewConnection =
          previousState && (!previousState.isConnected || previousState.type !== state.type);
        previousState = state;
        if (state.isConnected && isNewConnection) listener();
      });
    },
  };
}
