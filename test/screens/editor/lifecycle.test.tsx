import { screen, waitFor } from '@testing-library/react-native';

import type { AppStatus } from '@/services/interfaces';
import { createTestServices, type TestServices } from '@/test/fakes/services';

import { itOnAndroid, pressAndroidBack } from '../support/androidBack';
import { pressControl, setAppStatus, waitForEditor } from '../support/renderApp';
import {
  addCaption,
  CANVAS_CENTER,
  openEditor,
  readSavedDoc,
  readStoredDraft,
  redrawCanvas,
  selectTool,
  sendTouch,
  typeInDialog,
} from './support';

const SMALL_SUBJECT_PIXEL_COUNT = 30;

function createServicesWithModel(
  runInference: () => Promise<Uint8Array>,
  release = async () => undefined,
) {
  return createTestServices({
    modelRuntime: { loadModel: async () => ({ runInference, release }) },
  }) as Promise<TestServices>;
}

/** Returns the alpha of the default photo, with `subjectPixelCount` opaque pixels. */
function createAlpha(subjectPixelCount: number) {
  return new Uint8Array(96 * 64).fill(255, 0, subjectPixelCount);
}

function waitForHome() {
  return screen.findByRole('button', { name: 'New edit' });
}

describe('Remove BG', () => {
  it('shows the outcome after one tap', async () => {
    await openEditor('Remove BG');

    expect(await screen.findByText('Background removed')).toBeOnTheScreen();
  });

  it('returns to the editor at once on Cancel', async () => {
    await openEditor(
      'Remove BG',
      await createServicesWithModel(() => new Promise(() => undefined)),
    );

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Remove background' })).toBeOnTheScreen();
  });

  it('suggests the brush after a model error', async () => {
    await openEditor(
      'Remove BG',
      await createServicesWithModel(() => Promise.reject(new Error('Inference failed'))),
    );

    expect(await screen.findByText('No subject found — try the brush')).toBeOnTheScreen();
  });

  it('explains a failure that the Background panel started', async () => {
    await openEditor('Background', await createServicesWithModel(async () => createAlpha(0)));

    await pressControl(/^Remove BG to see/);

    expect(await screen.findByText('No subject found — try the brush')).toBeOnTheScreen();
  });

  it('accepts a subject under 1% on request', async () => {
    await openEditor(
      'Remove BG',
      await createServicesWithModel(async () => createAlpha(SMALL_SUBJECT_PIXEL_COUNT)),
    );

    await pressControl('Use anyway');

    expect(screen.getByText('Background removed')).toBeOnTheScreen();
  });

  it('releases the model on leaving the Editor', async () => {
    const release = jest.fn(async () => undefined);
    await openEditor(
      'Remove BG',
      await createServicesWithModel(async () => createAlpha(3000), release),
    );

    await pressControl('Back');

    await waitFor(() => expect(release).toHaveBeenCalledTimes(1));
  });
});

describe.each<[string, AppStatus]>([
  ['iOS', 'inactive'],
  ['Android', 'background'],
])('an app switch with the states of %s', (_, firstStatus) => {
  it('saves the stroke in progress', async () => {
    const services = await openEditor('Brush');
    await sendTouch('onTouchesDown', { x: 20, y: 20 });
    await sendTouch('onTouchesMove', CANVAS_CENTER);

    await setAppStatus(services, firstStatus);

    await waitFor(async () =>
      expect(await readStoredDraft(services)).toMatchObject({ historyCursor: 1, state: 'cutout' }),
    );
  });

  it('redraws the canvas on return', async () => {
    const services = await openEditor();
    await setAppStatus(services, firstStatus);
    redrawCanvas.mockClear();

    await setAppStatus(services, 'active');

    expect(redrawCanvas).toHaveBeenCalledTimes(1);
  });

  it('saves the caption in progress', async () => {
    const services = await openEditor('Text');
    await pressControl('Add text');
    await typeInDialog('Your text', 'Half a sen');

    await setAppStatus(services, firstStatus);

    await waitFor(async () =>
      expect((await readStoredDraft(services)).doc.layers).toMatchObject([{ text: 'Half a sen' }]),
    );
  });
});

describe('after a failed write', () => {
  async function editWithFullDisk() {
    const services = await openEditor('Rotate');
    const spies = (['writeFile', 'appendText'] as const).map((method) =>
      jest.spyOn(services.files, method).mockRejectedValue(new Error('No space left on device')),
    );
    await pressControl('Rotate right');
    return { services, freeSpace: () => spies.forEach((spy) => spy.mockRestore()) };
  }

  async function reopenDraft() {
    await waitForHome();
    await pressControl(/^Mug/);
    await waitForEditor();
  }

  it('the Editor reports it', async () => {
    await editWithFullDisk();

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  });

  it('Back saves on a retry', async () => {
    const { services, freeSpace } = await editWithFullDisk();
    await pressControl('Back');
    await screen.findByRole('button', { name: 'Try again' });

    freeSpace();
    await pressControl('Try again');

    await waitForHome();
    expect((await readSavedDoc(services, 1)).rotation).toBe(90);
  });

  it('Back keeps the edit while the user frees space', async () => {
    await editWithFullDisk();
    await pressControl('Back');

    await pressControl('Go and free space');
    await reopenDraft();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  it('Back discards the edit on request', async () => {
    await editWithFullDisk();
    await pressControl('Back');

    await pressControl('Discard changes');
    await reopenDraft();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

itOnAndroid('Android Back cancels a segmentation', async () => {
  await openEditor('Remove BG', await createServicesWithModel(() => new Promise(() => undefined)));

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: 'Remove background' })).toBeOnTheScreen();
});

itOnAndroid('Android Back closes the crop', async () => {
  await openEditor('Rotate');
  await selectTool('Crop');

  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Rotate' })).toBeSelected();
});

itOnAndroid('Android Back clears the selection', async () => {
  await openEditor();
  await addCaption('Sale');

  await pressAndroidBack();

  expect(screen.getByLabelText('Text: Sale')).not.toBeSelected();
});

itOnAndroid('Android Back saves the stroke in progress before it leaves', async () => {
  const services = await openEditor('Brush');
  await sendTouch('onTouchesDown', CANVAS_CENTER);

  await pressAndroidBack();

  await waitForHome();
  expect((await waitFor(() => readStoredDraft(services))).historyCursor).toBe(1);
});
