import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Requests the camera, and notices a grant that the user makes in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions, appState } = useServices().device;
  const [permission, setPermission] = useState<CameraPermission>('pending');
  useEffect(() => {
    void permissions
      .requestCamera()
      .then(isGranted => setPermission(isGranted ? 'granted' : 'denied'));
    return appState.subscribe(async isForeground => {
      if (isForeground && (await permissions.checkCamera())) {
        setPermission('granted');
      }
    });
  }, [permissions, appState]);
  return permission;
}
