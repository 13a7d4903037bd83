import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../Device';
import { fitStrokes, PEN, pointsOf, type Stroke } from '../strokes';
import { pictureIn, scratchFile } from './scratch';

const CANVAS_ONLY = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    bottom: 0; border: 0; box-shadow: none; background: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, label, inkColor, onStrokes }: SignaturePadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  // Kept outside the web view, which clips them on rotation and forgets them if it is restarted.
  const strokes = useRef<Stroke[]>([]);
  const onImage = useRef<(dataUri: string | null) => void>(null);

  function remember(drawn: Stroke[]) {
    strokes.current = drawn;
    onStrokes(pointsOf(drawn));
  }

  function refit({ nativeEvent }: LayoutChangeEvent) {
    const fitted = fitStrokes(strokes.current, nativeEvent.layout);
    if (fitted !== strokes.current) canvas.current?.fromData(fitted);
  }

  useImperativeHandle(ref, () => ({
    clear() {
      canvas.current?.clearSignature();
      remember([]);
    },
    async toPicture() {
      const dataUri = await new Promise<string | null>((resolve) => {
        onImage.current = resolve;
        canvas.current?.readSignature();
      });
      if (!dataUri) throw new Error('The pad is blank');
      const file = scratchFile('signature.png');
      file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
      return pictureIn(file);
    },
  }));

  return (
    <View aria-label={label} style={StyleSheet.absoluteFill} onLayout={refit}>
      <SignatureCanvas
        ref={canvas}
        {...PEN}
        penColor={inkColor}
        trimWhitespace
        webStyle={CANVAS_ONLY}
        webviewContainerStyle={styles.clear}
        onLoadEnd={() => canvas.current?.fromData(strokes.current)}
        onEnd={() => canvas.current?.getData()}
        onGetData={(json) => remember(JSON.parse(json))}
        onOK={(dataUri) => onImage.current?.(dataUri)}
        onEmpty={() => onImage.current?.(null)}
        onError={() => onImage.current?.(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
