import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { CameraProps } from '../Device';
import { closeCamera, openCamera } from './cameraStream';

/** Plays the camera in a video element. The track is null until the first frame shows. */
export function useCameraTrack(
  videoRef: RefObject<HTMLVideoElement | null>,
  { onReady, onFailure }: CameraProps,
): MediaStreamTrack | null {
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const fail = useEffectEvent(() => onFailure?.());
  const start = useEffectEvent((playing: MediaStreamTrack) => {
    setTrack(playing);
    onReady?.({ hasTorch: Boolean(playing.getCapabilities().torch) });
  });

  useEffect(() => {
    const video = videoRef.current;
    const opening = openCamera();
    let mounted = true;

    async function play(stream: MediaStream) {
      const [playing] = stream.getVideoTracks();
      if (!mounted || !video || !playing) return;
      playing.onended = () => fail();
      video.srcObject = stream;
      await video.play();
      if (mounted) start(playing);
    }
    opening.then(play).catch(() => mounted && fail());

    return () => {
      mounted = false;
      opening.then(closeCamera, () => undefined);
    };
  }, [videoRef]);

  return track;
}
