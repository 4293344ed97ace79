// Each task runs twice: as ordinary functions, and from the code strings and closures that the
// Babel plugin produces, which is how a phone runs it. The results must be equal.

import { DEFAULT_DOC, type EditDoc } from '@/core/editDoc';
import { createRectFromSize } from '@/core/geometry/rect';
import { addStickerLayer, appendLayer, createTextLayer } from '@/core/layers';
import type { Stroke } from '@/core/stroke';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { encodeThumbnail } from '@/render/export/thumbnail';
import { getRequiredEffects, renderEffectImages } from '@/render/scene/effectImages';
import { createAppServices } from '@/services/appServices';
import { renderExport } from '@/services/export/renderExport';
import type { Services } from '@/services/interfaces';
import {
  decodeMask,
  encodeMask,
  measureMask,
  paintStrokes,
  removeMaskRegion,
} from '@/services/mask/maskOperations';
import { findSubjectBounds } from '@/services/mask/subjectBounds';
import {
  createSubjectImages,
  decodeImage,
  updateSubjectImages,
} from '@/services/mask/subjectImages';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';
import { createTestServices } from '@/test/fakes/services';
import { createGrayPng, createPng, type Rgba } from '@/test/support/images';

import { setUpDevice } from './support/implementations';

const SIZE = { width: 300, height: 200 };
const SOURCE_PATH = 'data/source.png';
const SUBJECT_CENTER = { x: 150, y: 100 };
const STRAY_CENTER = { x: 20, y: 20 };
const STROKES: Stroke[] = [
  {
    mode: 'erase',
    size: 30,
    softness: 50,
    points: [
      [100, 80],
      [160, 90],
    ],
  },
  { mode: 'restore', size: 20, softness: 0, points: [[240, 40]] },
];

function getMaskValue(x: number, y: number) {
  if (Math.hypot(x - STRAY_CENTER.x, y - STRAY_CENTER.y) < 6) return 255;
  const distance = Math.hypot(x - SUBJECT_CENTER.x, y - SUBJECT_CENTER.y);
  return Math.max(0, Math.min(255, (70 - distance) * 64));
}

function createDocWithEveryTool(backgroundKind: EditDoc['background']['kind']) {
  const doc: EditDoc = {
    ...DEFAULT_DOC,
    background: {
      ...DEFAULT_DOC.background,
      kind: backgroundKind,
      color: '#112233',
      gradientStops: ['#FF0000', '#0000FF'],
    },
    crop: { ratio: 'free', x: 0.1, y: 0.1, w: 0.8, h: 0.8 },
    rotation: 90,
    flipH: true,
    adjust: { brightness: 10, contrast: 20, saturation: 30, warmth: 40, sharpness: 50 },
    filter: { presetId: SCENE_CATALOG.filters[0].id, intensity: 60 },
    subjectTransform: { x: 0.45, y: 0.5, scale: 0.9, rotation: 15 },
    shadow: { kind: 'ground', strength: 50, softness: 50 },
    outline: { isEnabled: true, color: '#FFFFFF', width: 40 },
    edge: { erosion: 30, feather: 30 },
  };
  const sticker = { id: 'sticker', stickerId: SCENE_CATALOG.stickers[0].id, hasLettering: true };
  const caption = createTextLayer(doc, SIZE, {
    id: 'caption',
    text: 'Sale',
    fontId: 'pacifico',
    color: '#000000',
    align: 'center',
    outlineColor: '#FFFFFF',
    plateColor: '#00FF00',
    isBehindSubject: true,
  });
  return addStickerLayer(appendLayer(doc, caption), SIZE, sticker);
}

async function createInputs(platformServices: Services) {
  const segmenter = createModelSegmenter(platformServices);
  const services = createAppServices(platformServices, segmenter, SCENE_CATALOG);
  const { files, pixelWorker } = services;
  await files.writeFile(SOURCE_PATH, await createPng(SIZE, (x, y): Rgba => [x % 256, y, 90, 255]));
  const source = await decodeImage(pixelWorker, await files.readBytes(SOURCE_PATH));
  const mask = await decodeMask(pixelWorker, await createGrayPng(SIZE, getMaskValue));
  const sourceRect = createRectFromSize(SIZE);
  const subject = await createSubjectImages(pixelWorker, { source, mask, sourceRect, scale: 0.5 });
  return { services, pixelWorker, source, mask, subject };
}

type Inputs = Awaited<ReturnType<typeof createInputs>>;

async function expectEqualWhenSerialized(runTasks: (inputs: Inputs) => Promise<unknown>) {
  const { pixelWorker } = (await setUpDevice()).services;
  const expectedResult = await runTasks(await createInputs(await createTestServices()));

  const result = await runTasks(await createInputs(await createTestServices({ pixelWorker })));

  expect(result).toEqual(expectedResult);
}

it('fails a task that calls an ordinary function, as a phone does', async () => {
  const { pixelWorker } = (await setUpDevice()).services;
  function callOrdinaryFunction() {
    'worklet';
    return getMaskValue(0, 0);
  }

  await expect(pixelWorker.runTask(callOrdinaryFunction)).rejects.toThrow('non-worklet');
});

it('paints strokes', () =>
  expectEqualWhenSerialized(({ pixelWorker, mask }) => paintStrokes(pixelWorker, mask, STROKES)));

it('encodes a mask', () =>
  expectEqualWhenSerialized(({ pixelWorker, mask }) => encodeMask(pixelWorker, mask)));

it('measures a mask', () =>
  expectEqualWhenSerialized(({ pixelWorker, mask }) => measureMask(pixelWorker, mask)));

it('finds the subject bounds', () =>
  expectEqualWhenSerialized(({ pixelWorker, source, mask }) =>
    findSubjectBounds(pixelWorker, { source, mask }),
  ));

it.each([
  ['a connected component', STRAY_CENTER],
  ['a flood-fill region', SUBJECT_CENTER],
])('removes %s', (_description, sourcePoint) =>
  expectEqualWhenSerialized(({ pixelWorker, source, mask }) =>
    removeMaskRegion(pixelWorker, mask, source, sourcePoint),
  ),
);

it('updates the cutout after a stroke', () =>
  expectEqualWhenSerialized(async ({ pixelWorker, source, mask, subject }) => {
    const { cutout } = await updateSubjectImages(pixelWorker, {
      previousImages: subject,
      source,
      previousMask: mask,
      mask: await paintStrokes(pixelWorker, mask, STROKES),
    });
    return cutout.encodeToBytes();
  }));

it('prepares the model input and refines its output', () =>
  expectEqualWhenSerialized(async ({ services: { files, segmenter } }) =>
    files.readBytes(await segmenter.segment(SOURCE_PATH, new AbortController().signal)),
  ));

it.each(['none', 'color', 'gradient', 'image', 'blur'] as const)(
  'exports a scene that uses every tool over the background %s',
  (backgroundKind) =>
    expectEqualWhenSerialized(({ services, source, mask }) => {
      const doc = createDocWithEveryTool(backgroundKind);
      const content = { title: 'Photo', doc, source, mask, backgroundImage: source };
      return renderExport(services, content, { kind: 'custom', format: 'png', maxLongEdge: null });
    }),
);

it('draws a thumbnail with pending strokes and a zoom detail', () =>
  expectEqualWhenSerialized(async ({ services, pixelWorker, subject }) => {
    const requirements = getRequiredEffects(DEFAULT_DOC);
    const images = {
      sourceSize: SIZE,
      subject,
      subjectDetail: subject,
      subjectBounds: null,
      effects: await pixelWorker.runTask(renderEffectImages, subject, null, requirements),
      backgroundImage: null,
      pendingStrokes: STROKES,
    };
    const resources = await services.getSceneResources();
    return pixelWorker.runTask(encodeThumbnail, { doc: DEFAULT_DOC, images, resources });
  }));
