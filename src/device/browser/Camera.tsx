import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraProps } from '../Device';
import { toPhoto } from './canvas';
import { FILL_PARENT } from './fillParent';
import { useCameraTrack } from './useCameraTrack';
import { useVideoBarcodes, videoBehind } from './useVideoBarcodes';

export function Camera({ ref, torch = false, ...camera }: CameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const track = useCameraTrack(videoRef, camera);
  useVideoBarcodes(videoRef, camera);

  useEffect(() => {
    if (track?.getCapabilities().torch) void track.applyConstraints({ advanced: [{ torch }] });
  }, [track, torch]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      if (!video?.videoWidth) throw new Error('The camera is not ready');
      const whole = { x: 0, y: 0, width: video.videoWidth, height: video.videoHeight };
      return toPhoto(video, camera.frame ? videoBehind(video, camera.frame) : whole);
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      muted
      playsInline
      style={{ ...FILL_PARENT, objectFit: 'cover' }}
    />
  );
}
