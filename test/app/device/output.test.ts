import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createNativeDevice } from '../../../src/device/native/createNativeDevice';

jest.mock('expo-haptics');
jest.mock('expo-print');
jest.mock('expo-sharing');

const { sharing, signalScan } = createNativeDevice();
const labels = { name: 'Labels', html: '<p>1 of 64</p>', page: { width: 2.25, height: 1.25 } };

const sharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

jest.mocked(printToFileAsync).mockImplementation(async () => {
  const pdf = new File(Paths.cache, 'printed.pdf');
  pdf.write('%PDF');
  return { uri: pdf.uri, numberOfPages: 1 };
});

test('a PDF is made at its page size and shared under a name that is safe for a file', async () => {
  await sharing.sharePdf({ ...labels, name: 'Labels A/B #1042' });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: labels.html,
    width: 162,
    height: 90,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
  expect(sharedFile().name).toBe('Labels AB 1042.pdf');
  expect(sharedFile().textSync()).toBe('%PDF');
});

test('paperwork keeps its margins on iOS, which ignores those in the page', async () => {
  await sharing.sharePdf({ name: 'Bill of lading 1042', html: '<p>Signed</p>' });

  expect(jest.mocked(printToFileAsync).mock.lastCall![0]).toMatchObject({
    width: 612,
    margins: { top: 43, left: 43 },
  });
});

test('closing the print dialog is no failure, but a printer fault is', async () => {
  const refusal = (code: string) => Object.assign(new Error(code), { code });
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(refusal('ERR_PRINT_INCOMPLETE'))
    .mockRejectedValueOnce(refusal('ERR_PRINTING_JOB_FAILED'));

  await expect(sharing.print(labels)).resolves.toBeUndefined();
  await expect(sharing.print(labels)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('each scan result has its own player and its own haptic', async () => {
  for (const signal of ['counted', 'repeat', 'otherJob', 'unknown'] as const) signalScan(signal);

  const plays = () =>
    jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value.play.mock.calls.length);
  await waitFor(() => expect(plays()).toEqual([1, 1, 1, 1]));
  expect(jest.mocked(notificationAsync).mock.calls.flat()).toEqual(['success', 'error', 'warning']);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
