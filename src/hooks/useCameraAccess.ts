import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceProvider';
import type { CameraAccess } from '../device/Device';

/** `access` is null until known. It is checked again when the user comes back from settings. */
export function useCameraAccess() {
  const { cameraPermission, onWake } = useDevice();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    const check = async () => {
      const found = await cameraPermission.check();
      // A browser forgets a dismissed prompt, but the screen should go on explaining it.
      setAccess((known) => (known === 'denied' && found === 'undetermined' ? known : found));
    };
    void check();
    return onWake(() => void check());
  }, [cameraPermission, onWake]);

  return {
    access,
    ask: async () => setAccess(await cameraPermission.ask()),
    openSettings: cameraPermission.openSettings,
  };
}
