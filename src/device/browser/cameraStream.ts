import type { CameraPermission } from '../Device';

declare global {
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
}

export const openCamera = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1440 } },
  });

export const closeCamera = (stream: MediaStream): void =>
  stream.getTracks().forEach((track) => track.stop());

export const cameraPermission: CameraPermission = {
  async check() {
    if (!isSecureContext) return 'insecure';
    const devices = await navigator.mediaDevices.enumerateDevices();
    const camera = devices.find((device) => device.kind === 'videoinput');
    if (!camera) return 'noCamera';
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'prompt') return state;
    // Access for this visit only still reads as "prompt", but it reveals the camera's name.
    return camera.label ? 'granted' : 'undetermined';
  },
  async ask() {
    if (!isSecureContext) return 'insecure';
    try {
      closeCamera(await openCamera());
      return 'granted';
    } catch (error) {
      const unusable = ['NotFoundError', 'NotReadableError'];
      return error instanceof Error && unusable.includes(error.name) ? 'noCamera' : 'denied';
    }
  },
  openSettings: null,
};
