import type { FileStorage } from '@/services/interfaces';

import { IMPLEMENTATIONS } from './support/implementations';

const BYTES = Uint8Array.of(0, 1, 2, 254, 255);

describe.each(IMPLEMENTATIONS)('$name FileStorage', ({ setUp }) => {
  let files: FileStorage;

  beforeEach(async () => {
    ({ files } = (await setUp()).services);
  });

  it.each(['data', 'cache'])('creates missing parent directories under %s/', async (root) => {
    await files.writeFile(`${root}/a/b/file`, BYTES);

    expect(await files.readBytes(`${root}/a/b/file`)).toEqual(BYTES);
  });

  it('round-trips text outside ASCII', async () => {
    await files.writeFile('data/file', 'Café 猫 🌿');

    expect(await files.readText('data/file')).toBe('Café 猫 🌿');
  });

  it('reads text that ends inside a character', async () => {
    await files.writeFile('data/file', new TextEncoder().encode('line\n🌿').slice(0, -2));

    expect(await files.readText('data/file')).toBe('line\n\uFFFD');
  });

  it('replaces a longer file completely', async () => {
    await files.writeFile('data/file', 'long content');
    await files.writeFile('data/file', 'short');

    expect(await files.readText('data/file')).toBe('short');
  });

  it('writes only the bytes of a view', async () => {
    await files.writeFile('data/file', BYTES.subarray(1, 3));

    expect(await files.readBytes('data/file')).toEqual(Uint8Array.of(1, 2));
  });

  it('appends in call order, starting from a missing file', async () => {
    await files.appendText('data/a/log', 'one\n');
    await files.appendText('data/a/log', 'two\n');

    expect(await files.readText('data/a/log')).toBe('one\ntwo\n');
  });

  it.each([
    { offset: 1, length: 2, expectedBytes: [1, 2] },
    { offset: 3, length: 10, expectedBytes: [254, 255] },
    { offset: 9, length: 2, expectedBytes: [] },
  ])(
    'reads at most $length bytes from offset $offset',
    async ({ offset, length, expectedBytes }) => {
      await files.writeFile('data/file', BYTES);

      expect([...(await files.readByteRange('data/file', offset, length))]).toEqual(expectedBytes);
    },
  );

  it.each(['readBytes', 'readText'] as const)('rejects %s of a missing file', async (method) => {
    await expect(files[method]('data/missing')).rejects.toBeDefined();
  });

  describe.each(['copyFile', 'moveFile'] as const)('%s', (method) => {
    beforeEach(() => files.writeFile('cache/source', 'new'));

    it('creates the parent directories of the destination', async () => {
      await files[method]('cache/source', 'data/a/b/destination');

      expect(await files.readText('data/a/b/destination')).toBe('new');
    });

    it('overwrites the destination', async () => {
      await files.writeFile('data/destination', 'previous');

      await files[method]('cache/source', 'data/destination');

      expect(await files.readText('data/destination')).toBe('new');
    });
  });

  it('keeps the source of a copy', async () => {
    await files.writeFile('data/source', BYTES);
    await files.copyFile('data/source', 'data/destination');

    expect(await files.getFileSize('data/source')).toBe(BYTES.length);
  });

  it('removes the source of a move', async () => {
    await files.writeFile('data/source', BYTES);
    await files.moveFile('data/source', 'data/destination');

    expect(await files.getFileSize('data/source')).toBeNull();
  });

  it.each(['data/a/file', 'data/a'])('deletes data/a/file when given %s', async (path) => {
    await files.writeFile('data/a/file', BYTES);
    await files.deletePath(path);

    expect(await files.getFileSize('data/a/file')).toBeNull();
  });

  it('ignores the deletion of a missing path', async () => {
    await expect(files.deletePath('data/missing')).resolves.toBeUndefined();
  });

  it('reports size 0 for an empty file', async () => {
    await files.writeFile('data/file', '');

    expect(await files.getFileSize('data/file')).toBe(0);
  });

  it('reports no size for a directory', async () => {
    await files.writeFile('data/a/file', BYTES);

    expect(await files.getFileSize('data/a')).toBeNull();
  });

  it('lists the direct children of a directory', async () => {
    await files.writeFile('data/a/file', BYTES);
    await files.writeFile('data/a/nested/other', BYTES);

    expect((await files.listDirectory('data/a')).sort()).toEqual(['file', 'nested']);
  });

  it('lists a missing directory as empty', async () => {
    expect(await files.listDirectory('data/missing')).toEqual([]);
  });

  it.each(['two words', '100%', 'a%20b', '#1?', '[a|b]^', "Mum's (cat)!", '猫 🌿'])(
    'treats %s as a literal name',
    async (name) => {
      await files.writeFile('cache/source', BYTES);
      await files.moveFile('cache/source', `data/${name}/${name}`);

      expect(await files.listDirectory(`data/${name}`)).toEqual([name]);
    },
  );

  it('gives different image URIs to different files', async () => {
    await files.writeFile('data/first.png', BYTES);
    await files.writeFile('data/second.png', BYTES);

    expect(await files.getImageUri('data/first.png')).not.toBe(
      await files.getImageUri('data/second.png'),
    );
  });

  it('reports the free space', async () => {
    expect(await files.getFreeSpaceBytes()).toBeGreaterThan(0);
  });
});
