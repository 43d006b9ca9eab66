import { contentByUri, limitMutations } from './memoryFileSystem';
import { fileAdapter } from '../../src/adapters/expo/files';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));

beforeEach(() => contentByUri.clear());

test('reads an absent file as null', async () => {
  expect(await fileAdapter.readText('plans/fire.md')).toBeNull();
});

test('lists an absent directory as empty', async () => {
  expect(await fileAdapter.listDirectory('plans')).toEqual([]);
});

test('overwrites a file and leaves no temporary file', async () => {
  await fileAdapter.writeFile('plans/fire.md', 'old');

  await fileAdapter.writeFile('plans/fire.md', 'new');

  expect([...contentByUri]).toEqual([['file:///documents/plans/fire.md', 'new']]);
});

describe.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a write interrupted after %i mutations',
  (mutationCount) => {
    beforeEach(async () => {
      await fileAdapter.writeFile('plans/fire.md', 'old');
      limitMutations(mutationCount);
      await expect(fileAdapter.writeFile('plans/fire.md', 'new')).rejects.toThrow('process ended');
      limitMutations(Infinity);
    });

    test('leaves one complete version', async () => {
      expect(await fileAdapter.listDirectory('plans')).toEqual(['fire.md']);
      expect(await fileAdapter.readText('plans/fire.md')).toMatch(/^(old|new)$/);
    });

    test('leaves nothing once the path is removed', async () => {
      await fileAdapter.removePath('plans/fire.md');

      expect(contentByUri.size).toBe(0);
    });
  },
);

test('removes a directory tree', async () => {
  await fileAdapter.writeFile('tips/1/photo.jpg', 'jpeg');

  await fileAdapter.removePath('tips');

  expect(contentByUri.size).toBe(0);
});

test('leaves no temporary copy of an imported photo', async () => {
  contentByUri.set('file:///cache/picked.jpg', 'jpeg');

  await fileAdapter.importFile('file:///cache/picked.jpg', 'tips/0.jpg');

  expect(contentByUri.has('file:///cache/picked.jpg')).toBe(false);
});

test('uploads an imported photo from the document directory', async () => {
  contentByUri.set('file:///cache/picked.jpg', 'jpeg');

  await fileAdapter.importFile('file:///cache/picked.jpg', 'tips/0.jpg');

  expect(await fileAdapter.getJpegUploadPart('tips/0.jpg')).toEqual({
    uri: 'file:///documents/tips/0.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('rejects an upload part for an absent file', async () => {
  await expect(fileAdapter.getJpegUploadPart('tips/0.jpg')).rejects.toThrow('tips/0.jpg');
});
