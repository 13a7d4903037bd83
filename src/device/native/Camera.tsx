import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Sighting } from '../aim';
import type { CameraProps } from '../Device';
import { boundsOf, centreOf, type Size } from '../geometry';
import { useAim } from '../useAim';
import { textOf, toPhoto } from './pictures';

const LABELS: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'upc_a'] };
const LICENCE: BarcodeSettings = { barcodeTypes: ['pdf417'] };

// The camera sends one event a code and none for an empty view, so events are gathered into looks.
const LOOK_MS = 50;

function toSighting(barcode: BarcodeScanningResult): Sighting {
  // Corners come in the preview's points, but iOS sends none for Code 39.
  const corners = barcode.cornerPoints ?? [];
  return { code: textOf(barcode), centre: corners.length ? centreOf(boundsOf(corners)) : null };
}

export function Camera({ ref, ...camera }: CameraProps) {
  const { frame, torch, onCode, onLicenceBarcode, onReady, onFailure } = camera;
  const view = useRef<CameraView>(null);
  const preview = useRef<Size>(null);
  const sightings = useRef<Sighting[]>([]);
  const look = useEffectEvent(useAim(camera));
  const readsLabels = onCode !== undefined;

  useEffect(() => {
    if (!readsLabels) return;
    const timer = setInterval(() => look(sightings.current.splice(0)), LOOK_MS);
    return () => clearInterval(timer);
  }, [readsLabels]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current || !preview.current) throw new Error('The camera is not ready');
      const framing = frame && { preview: preview.current, frame };
      const { uri } = await view.current.takePictureAsync();
      return toPhoto(uri, framing);
    },
  }));

  function hear(barcode: BarcodeScanningResult) {
    if (readsLabels) sightings.current.push(toSighting(barcode));
    else onLicenceBarcode?.(textOf(barcode));
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={readsLabels ? LABELS : LICENCE}
      onBarcodeScanned={readsLabels || onLicenceBarcode ? hear : undefined}
      onLayout={({ nativeEvent }) => (preview.current = nativeEvent.layout)}
      // The library cannot tell whether there is a torch, and ignores the switch if there is none.
      onCameraReady={() => onReady?.({ hasTorch: true })}
      onMountError={() => onFailure?.()}
    />
  );
}
