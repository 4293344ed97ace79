import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';

import { DEFAULT_DOC, type DocUpdate, type EditDoc } from '@/core/editDoc';
import { createOpaqueMask } from '@/core/mask/tiles';
import type { Mask } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';
import { resolveDraftPath } from '@/services/drafts/paths';
import type { PixelWorker } from '@/services/interfaces';
import { decodeMask, paintStrokes } from '@/services/mask/maskOperations';

import {
  hashMask,
  installFakeClock,
  readEditState,
  restartApp,
  setBrightness,
  startEditor,
  type TestApp,
} from '../drafts/support';

/** The reference model: a whole doc and mask per step, with no patches, log or snapshots. */
function createReferenceHistory(pixelWorker: PixelWorker) {
  const versions: { doc: EditDoc; mask: Mask | null }[] = [{ doc: DEFAULT_DOC, mask: null }];
  let cursor = 0;

  function addVersion(changes: Partial<(typeof versions)[number]>) {
    versions.splice(cursor + 1, Infinity, { ...versions[cursor], ...changes });
    cursor += 1;
  }

  return {
    setMask: (mask: Mask) => addVersion({ mask }),
    updateDoc(update: DocUpdate) {
      const doc = update(versions[cursor].doc);
      if (JSON.stringify(doc) !== JSON.stringify(versions[cursor].doc)) addVersion({ doc });
    },
    async applyStroke(stroke: Stroke, opaqueMask: Mask) {
      const mask = versions[cursor].mask ?? (stroke.mode === 'erase' ? opaqueMask : null);
      addVersion({ mask: mask && (await paintStrokes(pixelWorker, mask, [stroke])) });
    },
    moveCursor(offset: number) {
      cursor = Math.min(Math.max(cursor + offset, 0), versions.length - 1);
    },
    getEditState: () => ({
      doc: versions[cursor].doc,
      state: versions[cursor].mask === null ? 'new' : 'cutout',
      historyCursor: cursor,
      canRedo: cursor < versions.length - 1,
      maskHash: hashMask(versions[cursor].mask),
    }),
  };
}

async function readSegmenterMask({ segmenter, files, pixelWorker }: TestApp, draftId: string) {
  const sourcePath = resolveDraftPath(draftId, 'source.png');
  const maskPath = await segmenter.segment(sourcePath, new AbortController().signal);
  return decodeMask(pixelWorker, await files.readBytes(maskPath));
}

const coordinateArbitrary = fc.integer({ min: -10, max: 100 });

const strokeArbitrary = fc.record<Stroke>(
  {
    mode: fc.constantFrom('erase', 'restore'),
    size: fc.integer({ min: 5, max: 40 }),
    softness: fc.integer({ min: 0, max: 100 }),
    points: fc.array(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
      minLength: 1,
      maxLength: 3,
    }),
  },
  { noNullPrototype: true },
);

const docUpdateArbitrary = fc.oneof(
  fc.integer({ min: -1, max: 1 }).map(setBrightness),
  fc.constant<DocUpdate>((doc) => ({ ...doc, flipH: !doc.flipH })),
  fc.constant<DocUpdate>((doc) => ({
    ...doc,
    rotation: 90,
    crop: doc.crop === null ? { ratio: 'free', x: 0.1, y: 0.2, w: 0.5, h: 0.5 } : null,
  })),
);

function createCommand<Name extends string, Value>(name: Name, value: fc.Arbitrary<Value>) {
  return fc.record({ name: fc.constant(name), value });
}

const repeatCountArbitrary = fc.constantFrom(1, 2, 3, 20, 60);

const commandArbitrary = fc.oneof(
  createCommand('paint', fc.array(strokeArbitrary, { minLength: 1, maxLength: 3 })),
  createCommand('paint', fc.array(strokeArbitrary, { minLength: 25, maxLength: 55 })),
  createCommand('updateDoc', docUpdateArbitrary),
  createCommand('undo', repeatCountArbitrary),
  createCommand('redo', repeatCountArbitrary),
  createCommand('removeBackground', fc.constant(null)),
  createCommand('autosave', fc.constant(null)),
  createCommand('reopen', fc.constant(null)),
);

// Without a comparison, the next command runs while this one's pixel work is still in flight.
const stepsArbitrary = fc.array(
  fc.record({ command: commandArbitrary, shouldCompare: fc.boolean() }),
  {
    minLength: 10,
    maxLength: 25,
  },
);

beforeEach(installFakeClock);

it('matches the reference model under random strokes, edits, undos, redos and reopens', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const editor = await startEditor();
    let { app, session } = editor;
    const reference = createReferenceHistory(app.pixelWorker);
    const segmenterMask = await readSegmenterMask(app, editor.draftId);
    const opaqueMask = createOpaqueMask(segmenterMask);

    for (const {
      command: { name, value },
      shouldCompare,
    } of steps) {
      switch (name) {
        case 'paint':
          for (const stroke of value) await reference.applyStroke(stroke, opaqueMask);
          value.forEach(session.applyStroke);
          break;
        case 'updateDoc':
          reference.updateDoc(value);
          session.updateDoc(value);
          break;
        case 'undo':
        case 'redo':
          reference.moveCursor(name === 'undo' ? -value : value);
          for (let callCount = 0; callCount < value; callCount++) session[name]();
          break;
        case 'removeBackground':
          reference.setMask(segmenterMask);
          await session.removeBackground();
          break;
        case 'autosave':
          await app.advanceClock(1000);
          break;
        case 'reopen':
          await session.close();
          app = await restartApp(app);
          session = await app.library.openDraft(editor.draftId);
          break;
      }
      if (shouldCompare) expect(await readEditState(session)).toEqual(reference.getEditState());
    }

    expect(await readEditState(session)).toEqual(reference.getEditState());
    await session.close();
  });

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});
