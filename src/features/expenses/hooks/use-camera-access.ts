import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking } from 'react-native';

interface CameraAccess {
  /** Null until the system's prompt is answered. */
  permission: PermissionResponse | null;
  /** Prompts again or, when the system no longer prompts, opens the app's system settings. */
  requestAccess(): Promise<unknown>;
}

/** Requests the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // Android keeps the app running while the permission is granted in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    permission,
    requestAccess: () => (permission?.canAskAgain ? requestPermission() : Linking.openSettings()),
  };
}
