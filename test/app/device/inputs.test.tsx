import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SignaturePadHandle } from '../../../src/device/Device';
import { DateTimeInput } from '../../../src/device/native/DateTimeInput';
import { KeyboardScanner } from '../../../src/device/native/KeyboardScanner';
import { SignaturePad } from '../../../src/device/native/SignaturePad';

describe('the signature pad', () => {
  const points = [
    { x: 100, y: 50 },
    { x: 900, y: 250 },
  ];
  const webView = () => screen.UNSAFE_getByType(WebView);
  const padSays = (data: string) => fireEvent(webView(), 'message', { nativeEvent: { data } });
  const lastScript = () => webView().instance.injectJavaScript.mock.lastCall[0];

  function sign() {
    const [pad, onStrokes] = [createRef<SignaturePadHandle>(), jest.fn()];
    render(<SignaturePad ref={pad} label="Signature" inkColor="navy" onStrokes={onStrokes} />);
    padSays('END');
    expect(lastScript()).toContain('getData()');
    padSays(JSON.stringify([{ points }]));
    return { pad: pad.current!, onStrokes };
  }

  test('reports its strokes, and none once cleared', () => {
    const { pad, onStrokes } = sign();
    pad.clear();
    expect(onStrokes.mock.calls).toEqual([[[points]], [[]]]);
  });

  test('redraws the whole signature when rotation narrows it', () => {
    sign();
    const layout = { width: 400, height: 300 };
    fireEvent(screen.getByLabelText('Signature'), 'layout', { nativeEvent: { layout } });
    expect(lastScript()).toContain('fromData([{"points":[{"x":20,"y":105},{"x":380,"y":195}]}]');
  });

  test('gives its image as a file', async () => {
    const picture = sign().pad.toPicture();
    padSays('data:image/png;base64,YWJj');
    expect(new File((await picture).uri).textSync()).toBe('abc');
  });
});

test.each([
  ['date', new Date(2027, 2, 14, 0, 30), '2027-03-14'],
  ['date', new Date(2027, 2, 14, 23, 30), '2027-03-14'],
  ['time', new Date(2027, 2, 15, 13, 5), '13:05'],
] as const)('a picked %s is read off the wall clock', (mode, picked, expected) => {
  const onChange = jest.fn();
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange?.(expect.anything(), picked));
  render(
    <DateTimeInput
      mode={mode}
      value=""
      onChange={onChange}
      label="When"
      text="Choose"
      doneLabel="Done"
      colors={{ scheme: 'light', text: 'navy', accent: 'red', sheet: 'white', scrim: 'gray' }}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a keyboard scanner reports its code, and a bare Enter nothing', () => {
  const onCode = jest.fn();
  render(<KeyboardScanner onCode={onCode} />);
  for (const text of ['JOB-1042-ABCD2345 ', '']) {
    fireEvent(screen.UNSAFE_getByType(TextInput), 'submitEditing', { nativeEvent: { text } });
  }
  expect(onCode.mock.calls).toEqual([['JOB-1042-ABCD2345']]);
});
