import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function emitAppState(status) {
  return act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(status);
    }
  });
}
