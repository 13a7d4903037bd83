import { File, Paths } from 'expo-file-system';
import { getItem } from 'expo-secure-store';
import { createNativeDevice } from '../../../src/device/native/createNativeDevice';
import { scratchFile } from '../../../src/device/native/scratch';

const { cache, files, pictures, siblings, token } = createNativeDevice();

test('files are listed by relative path, at any depth', async () => {
  await files.writeText('ana/outbox/1.json', 'first');
  await files.writeText('ana/outbox/1.json', 'Nguyễn');
  await files.writeText('anabel/outbox/2.json', 'not hers');
  await files.move('ana/outbox/1.json', 'ana/aside/old/1.json');

  expect(await files.list('ana')).toEqual(['ana/aside/old/1.json']);
  expect(await files.readText('ana/aside/old/1.json')).toBe('Nguyễn');
});

test('a missing file is null, and removing it is no error', async () => {
  await files.remove('nobody/1.json');
  expect(await files.readText('nobody/1.json')).toBeNull();
  expect(await files.uploadPart('nobody/1.jpg', 'image/jpeg')).toBeNull();
  expect(await files.list('nobody')).toEqual([]);
});

test('a write that dies half done leaves the old text', async () => {
  await files.writeText('torn/job.json', 'old');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    write.call(this, 'ne');
    throw new Error('disk full');
  });

  await expect(files.writeText('torn/job.json', 'new')).rejects.toThrow('disk full');
  expect(await files.list('torn')).toEqual(['torn/job.json']);
  expect(await files.readText('torn/job.json')).toBe('old');
});

test('a write that dies after removing the old file leaves the new text', async () => {
  await files.writeText('swap/job.json', 'old');
  const { moveSync } = File.prototype;
  jest
    .spyOn(File.prototype, 'moveSync')
    .mockImplementationOnce(moveSync)
    .mockImplementationOnce((target) => {
      target.delete();
      throw new Error('killed');
    });

  await expect(files.writeText('swap/job.json', 'new')).rejects.toThrow('killed');
  expect(await files.list('swap')).toEqual(['swap/job.json']);
  expect(await files.readText('swap/job.json')).toBe('new');
});

test('a kept picture outlives the next launch, and a temporary one does not', async () => {
  const picture = scratchFile('id.jpg');
  picture.write('abc');
  await files.keep(picture.uri, 'ben/media/id.jpg');

  createNativeDevice();

  expect(picture.exists).toBe(false);
  expect(await pictures.dataUri('ben/media/id.jpg', 'image/jpeg')).toBe(
    'data:image/jpeg;base64,YWJj',
  );
  expect(await files.uploadPart('ben/media/id.jpg', 'image/jpeg')).toEqual({
    uri: new File(Paths.document, 'ben/media/id.jpg').uri,
    name: 'id.jpg',
    type: 'image/jpeg',
  });
});

test('an unprocessed camera capture is deleted at the next launch', () => {
  const capture = new File(Paths.cache, 'Camera', 'id.jpg');
  capture.create({ intermediates: true });

  createNativeDevice();

  expect(capture.exists).toBe(false);
});

test('the cache returns every pair, in order, when the keys span several batches', async () => {
  const pairs = Array.from({ length: 1201 }, (_, index) => [`key${index}`, `value${index}`]);
  await cache.multiSet(pairs);

  expect(await cache.multiGet(pairs.map(([key]) => key))).toEqual(pairs);
});

test('the server address is unknown at first and remembered once given', () => {
  const { server } = createNativeDevice();
  expect(server.current()).toBeNull();
  server.change?.('https://moves.example.com');
  expect(createNativeDevice().server.current()).toBe('https://moves.example.com');
});

test('a token that cannot be decrypted reads as null', async () => {
  await token.write('secret');
  jest.mocked(getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(await token.read()).toBeNull();
});

test('a lock is held by one at a time, and passes on after a failure', async () => {
  const steps: string[] = [];
  await Promise.allSettled([
    siblings.exclusively('outbox', async () => {
      await new Promise((resume) => setTimeout(resume));
      steps.push('first');
      throw new Error('refused');
    }),
    siblings.exclusively('outbox', async () => steps.push('second')),
    siblings.exclusively('cache', async () => steps.push('unrelated')),
  ]);
  expect(steps).toEqual(['unrelated', 'first', 'second']);
});
