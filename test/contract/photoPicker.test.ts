import { INTERACTIVE_IMPLEMENTATIONS } from './support/implementations';

const FIRST_PHOTO = { bytes: Uint8Array.of(1, 2), fileName: 'Cat 100% #1 🌿.HEIC' };
const SECOND_PHOTO = { bytes: Uint8Array.of(3), fileName: null };

describe.each(INTERACTIVE_IMPLEMENTATIONS)('$name PhotoPicker', ({ setUp }) => {
  it('resolves to no photos on cancel', async () => {
    const { services } = await setUp();

    expect(await services.picker.pickPhotos(1)).toEqual([]);
  });

  it('returns a path that holds the original bytes', async () => {
    const { services, system } = await setUp();
    system.picker.queueSelection([FIRST_PHOTO]);

    const [photo] = await services.picker.pickPhotos(1);

    expect(await services.files.readBytes(photo.path)).toEqual(FIRST_PHOTO.bytes);
  });

  it('returns the file names of a multiple selection in order', async () => {
    const { services, system } = await setUp();
    system.picker.queueSelection([FIRST_PHOTO, SECOND_PHOTO]);

    const photos = await services.picker.pickPhotos(100);

    expect(photos.map(({ fileName }) => fileName)).toEqual([FIRST_PHOTO.fileName, null]);
  });

  it('returns at most selectionLimit photos', async () => {
    const { services, system } = await setUp();
    system.picker.queueSelection([FIRST_PHOTO, SECOND_PHOTO, FIRST_PHOTO]);

    expect(await services.picker.pickPhotos(2)).toHaveLength(2);
  });

  it('rejects when the system cannot deliver the selection', async () => {
    const { services, system } = await setUp();
    system.picker.queueSelection(new Error('Download failed'));

    await expect(services.picker.pickPhotos(1)).rejects.toThrow('Download failed');
  });

  it('returns a selection that outlived the activity only once', async () => {
    const { services, system } = await setUp();
    system.picker.pendingPhotos.push(FIRST_PHOTO);

    expect(await services.picker.takePendingPhotos()).toHaveLength(1);
    expect(await services.picker.takePendingPhotos()).toEqual([]);
  });

  it('deletes the copies of earlier selections', async () => {
    const { services, system } = await setUp();
    system.picker.queueSelection([FIRST_PHOTO]);
    const [photo] = await services.picker.pickPhotos(1);

    await services.picker.deleteCopies();

    expect(await services.files.getFileSize(photo.path)).toBeNull();
  });
});
