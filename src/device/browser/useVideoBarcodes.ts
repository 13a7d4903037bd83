import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { CameraProps } from '../Device';
import { pixelsBehind, shrinkTo, type Rect, type Size } from '../geometry';
import { useAim } from '../useAim';
import { decode, type Barcode, type DecodeRequest } from './decoder';

interface Search extends Pick<DecodeRequest, 'formats'> {
  longestSide: number;
  pauseMs: number;
}

const LABELS: Search = {
  formats: ['QRCode', 'Code128', 'Code39', 'EAN13', 'UPCA'],
  longestSide: 960,
  pauseMs: 40,
};
const LICENCE: Search = { formats: ['PDF417'], longestSide: 1920, pauseMs: 300 };

const previewOf = (video: HTMLVideoElement): Size => ({
  width: video.clientWidth,
  height: video.clientHeight,
});

const isFrameVisible = (video: HTMLVideoElement): boolean =>
  video.readyState >= video.HAVE_CURRENT_DATA &&
  video.videoWidth > 0 &&
  video.clientWidth > 0 &&
  video.clientHeight > 0 &&
  !document.hidden;

/** The video's pixels behind a frame or, without one, behind the whole preview. */
export function videoBehind(video: HTMLVideoElement, frame?: Rect): Rect {
  const preview = previewOf(video);
  return pixelsBehind(
    { width: video.videoWidth, height: video.videoHeight },
    { preview, frame: frame ?? { x: 0, y: 0, ...preview } },
  );
}

/** Reads what a playing video shows for as long as the camera has a listener. */
export function useVideoBarcodes(
  videoRef: RefObject<HTMLVideoElement | null>,
  camera: CameraProps,
): void {
  const look = useAim(camera);
  const search = camera.onCode ? LABELS : camera.onLicenceBarcode && LICENCE;
  const fail = useEffectEvent(() => camera.onFailure?.());
  const report = useEffectEvent((barcodes: Barcode[], { width, height }: Size) => {
    if (search === LICENCE) return barcodes.forEach(({ text }) => camera.onLicenceBarcode?.(text));
    look(
      barcodes.map(({ text, centre }) => ({
        code: text,
        centre: { x: centre.x * width, y: centre.y * height },
      })),
    );
  });

  useEffect(() => {
    if (!search) return;
    let watching = true;

    async function watch({ formats, longestSide, pauseMs }: Search) {
      while (watching) {
        const video = videoRef.current;
        if (video && isFrameVisible(video)) {
          const crop = videoBehind(video);
          // A frame can be unreadable while the camera rotates or resumes.
          const bitmap = await createImageBitmap(video).catch(() => null);
          const size = shrinkTo(crop, longestSide);
          const barcodes = bitmap && (await decode({ bitmap, crop, size, formats }));
          if (watching && barcodes) report(barcodes, previewOf(video));
        }
        await new Promise((resume) => setTimeout(resume, pauseMs));
      }
    }
    watch(search).catch(() => watching && fail());

    return () => {
      watching = false;
    };
  }, [search, videoRef]);
}
