import { useRef, useState } from 'react';
import { Aim, type Sighting } from './aim';
import type { CameraProps } from './Device';

/** Turns what a camera's decoder reads into the camera's `onCode` and `onCrowded`. */
export function useAim({ frame, onCode, onCrowded }: CameraProps) {
  const [aim] = useState(() => new Aim());
  const wasCrowded = useRef(false);

  return (sightings: readonly Sighting[]): void => {
    const { code, crowded } = aim.look(sightings, frame, performance.now());
    if (crowded !== wasCrowded.current) onCrowded?.(crowded);
    wasCrowded.current = crowded;
    if (code !== null) onCode?.(code);
  };
}
