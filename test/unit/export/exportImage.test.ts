import { describe, expect, it, vi } from 'vitest';

import { finalizeCrop, selectCropRatio } from '@/core/cropEditing';
import { DEFAULT_DOC } from '@/core/editDoc';
import type { ExportTarget } from '@/core/export/types';
import type { ImageFormat } from '@/core/settings';
import { encodeScene } from '@/render/export/encodeScene';
import { exportImage, saveToGallery } from '@/services/export/exportImage';
import { createSkiaImage, findPixels, getPixel } from '@/test/support/images';

import {
  CORNER,
  createBackground,
  createExportServices,
  DISK_CONTENT,
  exportPixels,
  PNG_TARGET,
  services,
  SOURCE_SIZE,
} from '../scene/support';

function createTarget(format: ImageFormat, maxLongEdge: number | null = null): ExportTarget {
  return { kind: 'custom', format, maxLongEdge };
}

describe('the format', () => {
  it('is PNG without a background, even when JPEG is requested', async () => {
    const image = await exportPixels({}, {}, createTarget('jpeg'));

    expect(image.format).toBe('png');
    expect(getPixel(image, CORNER)[3]).toBe(0);
  });

  it('JPEG fills transparent areas with white', async () => {
    const backgroundImage = createSkiaImage(services.skia, SOURCE_SIZE, [0, 0, 0, 0]);

    const image = await exportPixels(
      { background: createBackground({ kind: 'image' }) },
      { backgroundImage },
      createTarget('jpeg'),
    );

    expect(image.format).toBe('jpeg');
    expect(getPixel(image, CORNER)).toEqual([255, 255, 255, 255]);
  });
});

describe('the size', () => {
  it('is never upscaled', async () => {
    expect(await exportPixels({}, {}, createTarget('png', 2048))).toMatchObject(SOURCE_SIZE);
  });

  it('is downscaled to the long edge', async () => {
    expect(await exportPixels({ rotation: 90 }, {}, createTarget('png', 120))).toMatchObject({
      width: 90,
      height: 120,
    });
  });

  it.each([
    ['1:1', 180, 180],
    ['4:5', 144, 180],
    ['9:16', 99, 176],
    ['16:9', 240, 135],
    ['3:4', 135, 180],
  ] as const)('has exactly the ratio %s', async (ratio, width, height) => {
    const crop = finalizeCrop(selectCropRatio(DEFAULT_DOC, SOURCE_SIZE, ratio).crop, SOURCE_SIZE);

    expect(await exportPixels({ crop })).toMatchObject({ width, height });
  });
});

it.each([2, 3, 4])(
  'downscales stripes with a period of %i px from 4096 to 1080 without moiré',
  async (period) => {
    const source = createSkiaImage(services.skia, { width: 4096, height: 64 }, (x) =>
      x % period === 0 ? [255, 255, 255, 255] : [0, 0, 0, 255],
    );

    const image = await exportPixels({}, { source, mask: null }, createTarget('png', 1080));

    const unevenPixels = findPixels(image, ([red]) => Math.abs(red - 255 / period) > 12);
    expect(unevenPixels.filter(({ x }) => x > 1 && x < 1078).length).toBe(0);
  },
);

it('renders and encodes a PNG once, at output size', async () => {
  const exportServices = await createExportServices();
  const createSurface = vi.spyOn(exportServices.skia.Surface, 'MakeOffscreen');
  const encodeJpeg = vi.spyOn(exportServices.codec, 'encodeJpeg');

  await exportImage(exportServices, DISK_CONTENT, createTarget('png', 120));

  expect(createSurface.mock.calls).toEqual([[120, 90]]);
  expect(encodeJpeg).not.toHaveBeenCalled();
  createSurface.mockRestore();
});

it('renders again when an app switch overlaps the render pass', async () => {
  const exportServices = await createExportServices();
  const { appState, pixelWorker } = exportServices;
  const { runTask } = pixelWorker;
  let renderCount = 0;
  pixelWorker.runTask = (task, ...taskArguments) => {
    if (Object.is(task, encodeScene) && ++renderCount === 1) {
      appState.setStatus('background');
      appState.setStatus('active');
    }
    return runTask(task, ...taskArguments);
  };

  await exportImage(exportServices, DISK_CONTENT, PNG_TARGET);

  expect(renderCount).toBe(2);
});

it('leaves no file after saving to the gallery', async () => {
  const exportServices = await createExportServices();

  await saveToGallery(exportServices, DISK_CONTENT, PNG_TARGET);

  expect(await exportServices.files.listDirectory('cache/exports')).toEqual([]);
});

it('leaves no file when JPEG encoding fails', async () => {
  const exportServices = await createExportServices();
  vi.spyOn(exportServices.codec, 'encodeJpeg').mockRejectedValue(new Error('No space left'));
  const doc = { ...DEFAULT_DOC, background: createBackground({ kind: 'color', color: '#FFFFFF' }) };

  await expect(
    exportImage(exportServices, { ...DISK_CONTENT, doc }, createTarget('jpeg')),
  ).rejects.toThrow('No space left');

  expect(await exportServices.files.listDirectory('cache/exports')).toEqual([]);
});
