import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';
import type { CameraHandle } from '../../../src/device/Device';
import { Camera } from '../../../src/device/native/Camera';

jest.useFakeTimers();

const frame = { x: 100, y: 100, width: 200, height: 100 };
const cameraView = () => screen.UNSAFE_getByType(CameraView);

const seenAt = (data: string, x: number, y: number) => ({
  data,
  cornerPoints: [
    { x: x - 20, y: y - 20 },
    { x: x + 20, y: y + 20 },
  ],
});

/** One code a frame, in turn, as Android reports them. */
function holdInView(...barcodes: object[]) {
  for (let shown = 0; shown < 60; shown++) {
    cameraView().props.onBarcodeScanned(barcodes[shown % barcodes.length]);
    jest.advanceTimersByTime(33);
  }
}

test('the label in the frame is reported once, and again after it has left', () => {
  const onCode = jest.fn();
  render(<Camera frame={frame} onCode={onCode} />);

  holdInView(seenAt('AIMED', 200, 150), seenAt('BESIDE', 30, 150));
  expect(onCode.mock.calls).toEqual([['AIMED']]);

  jest.advanceTimersByTime(2000);
  holdInView(seenAt('AIMED', 200, 150));
  expect(onCode.mock.calls).toEqual([['AIMED'], ['AIMED']]);
});

test('two labels in the frame are a crowd until they leave', () => {
  const [onCode, onCrowded] = [jest.fn(), jest.fn()];
  render(<Camera frame={frame} onCode={onCode} onCrowded={onCrowded} />);

  holdInView(seenAt('LEFT', 150, 150), seenAt('RIGHT', 250, 150));
  jest.advanceTimersByTime(2000);

  expect(onCode).not.toHaveBeenCalled();
  expect(onCrowded.mock.calls).toEqual([[true], [false]]);
});

test('a tag that comes with no corners still counts', () => {
  const onCode = jest.fn();
  render(<Camera frame={frame} onCode={onCode} />);
  holdInView({ data: 'TAG-417' });
  expect(onCode.mock.calls).toEqual([['TAG-417']]);
});

test('a licence barcode is passed on as encoded', () => {
  const onLicenceBarcode = jest.fn();
  render(<Camera onLicenceBarcode={onLicenceBarcode} />);
  expect(cameraView().props.barcodeScannerSettings.barcodeTypes).toEqual(['pdf417']);
  holdInView({ data: 'ELENA VASQUEZ', raw: '@\nDCSVASQUEZ\nDACELENA' });
  expect(onLicenceBarcode).toHaveBeenCalledWith('@\nDCSVASQUEZ\nDACELENA');
});

test('a photo is cut to the frame and shrunk, and the original is deleted', async () => {
  const [original, saved] = [new File(Paths.cache, 'raw.jpg'), new File(Paths.cache, 'out.jpg')];
  original.write('with location');
  saved.write('pixels only');
  const saveAsync = jest.fn(async () => saved);
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 8000, height: 6000, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate = jest.fn().mockReturnValue(context);
  const camera = createRef<CameraHandle>();
  render(<Camera ref={camera} frame={frame} />);
  cameraView().instance.takePictureAsync = async () => original;
  cameraView().props.onLayout({ nativeEvent: { layout: { width: 400, height: 300 } } });

  const photo = await camera.current!.takePhoto();

  expect(context.crop).toHaveBeenCalledWith({
    originX: 2000,
    originY: 2000,
    width: 4000,
    height: 2000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 2048, height: 1024 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(new File(photo.uri).textSync()).toBe('pixels only');
  expect(original.exists).toBe(false);
  photo.release();
  expect(new File(photo.uri).exists).toBe(false);
});
