import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import type { SignaturePadProps } from '../Device';
import { boundsOf, type Rect } from '../geometry';
import { fitStrokes, PEN, pointsOf } from '../strokes';
import { drawPart, encode } from './canvas';
import { FILL_PARENT } from './fillParent';

// Fixed, so that a signature prints as sharply from a desk monitor as from a tablet.
const PIXELS_PER_POINT = 2;

function fitToParent(canvas: HTMLCanvasElement, pad: Pad): void {
  const size = { width: canvas.clientWidth, height: canvas.clientHeight };
  canvas.width = size.width * PIXELS_PER_POINT;
  canvas.height = size.height * PIXELS_PER_POINT;
  canvas.getContext('2d')?.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pad.fromData(fitStrokes(pad.toData(), size));
}

function inkedPixels(pad: Pad): Rect {
  const { x, y, width, height } = boundsOf(pointsOf(pad.toData()).flat());
  const margin = PEN.maxWidth * 3;
  return {
    x: (x - margin) * PIXELS_PER_POINT,
    y: (y - margin) * PIXELS_PER_POINT,
    width: (width + 2 * margin) * PIXELS_PER_POINT,
    height: (height + 2 * margin) * PIXELS_PER_POINT,
  };
}

export function SignaturePad({ ref, label, inkColor, onStrokes }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<Pad>(null);
  const report = useEffectEvent((pad: Pad) => onStrokes(pointsOf(pad.toData())));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new Pad(canvas, { ...PEN, penColor: inkColor });
    pad.addEventListener('endStroke', () => report(pad));
    padRef.current = pad;
    const resizes = new ResizeObserver(() => fitToParent(canvas, pad));
    resizes.observe(canvas);
    return () => {
      resizes.disconnect();
      pad.off();
    };
  }, [inkColor]);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clear();
      onStrokes([]);
    },
    async toPicture() {
      const [canvas, pad] = [canvasRef.current, padRef.current];
      if (!canvas || !pad || pad.isEmpty()) throw new Error('The pad is blank');
      return encode(drawPart(canvas, inkedPixels(pad)), 'image/png');
    },
  }));

  return <canvas ref={canvasRef} role="img" aria-label={label} style={FILL_PARENT} />;
}
