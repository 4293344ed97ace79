import { act, screen, waitFor } from '@testing-library/react-native';

import { DRAFTS_DIRECTORY } from '@/services/drafts/paths';
import { writeSettings } from '@/services/settingsStorage';
import { createTestServices } from '@/test/fakes/services';
import { suspendCall } from '@/test/support/suspendCall';

import { expectAccessibleControls } from './support/accessibility';
import {
  createPhoto,
  openNewDraft,
  pressControl,
  renderApp,
  setAppStatus,
  waitForEditor,
} from './support/renderApp';

const DENIAL_TITLE = 'Cutleaf needs access to your photos';
const CORRUPT_PHOTO = { fileName: 'notes.jpg', bytes: new Uint8Array(32) };

async function renderDenialScreen(canAskAgain = false) {
  const services = await renderApp();
  services.picker.permission = { isGranted: false, canAskAgain };
  await pressControl('New edit');
  await screen.findByText(DENIAL_TITLE);
  return services;
}

async function renderImportError() {
  const services = await renderApp();
  services.picker.queueSelection([CORRUPT_PHOTO]);
  await pressControl('New edit');
  await screen.findByText("This image can't be opened");
  return services;
}

async function renderLowStorageWarning() {
  const services = await renderApp();
  services.files.freeSpaceBytes = 99_000_000;
  await pressControl('New edit');
  await screen.findByText(/Less than 100 MB is free/);
  return services;
}

describe('picking a photo', () => {
  it('lists the new draft on Home after Back', async () => {
    await openNewDraft(await renderApp());

    await pressControl('Back');

    expect(await screen.findByLabelText('Mug, Just now')).toBeOnTheScreen();
  });

  it('returns to Home when the user cancels', async () => {
    const services = await renderApp();

    await pressControl('New edit');

    await waitFor(() => expect(services.picker.selectionLimits).toEqual([1]));
    expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
  });

  it('loads no model when auto-remove is off', async () => {
    const services = await renderApp();

    await openNewDraft(services);

    expect(services.modelRuntime.loadCount).toBe(0);
  });

  it('starts segmentation when auto-remove is on', async () => {
    const services = await createTestServices();
    await writeSettings(services.keyValueStorage, { defaultFormat: 'png', autoRemove: true });
    await renderApp(services);
    services.picker.queueSelection([await createPhoto()]);

    await pressControl('New edit');

    await waitFor(() => expect(services.modelRuntime.inferenceCount).toBe(1));
  });

  it('shows a notice when the photo is downscaled', async () => {
    const services = await renderApp();
    services.picker.queueSelection([await createPhoto('Wide.jpg', { width: 4200, height: 16 })]);

    await pressControl('New edit');

    expect(await screen.findByText('Large photo reduced to 4096 px')).toBeOnTheScreen();
  });

  it('shows progress while the system fetches the photo', async () => {
    const services = await renderApp();
    services.picker.queueSelection(new Promise(() => {}));

    await pressControl('New edit');

    expect(
      await screen.findByRole('progressbar', { name: 'Getting your photo…' }),
    ).toBeOnTheScreen();
  });

  it('stays on Home when the user went back during the import', async () => {
    const services = await renderApp();
    const decoding = suspendCall(services.codec, 'normalizePhoto', 1);
    services.picker.queueSelection([await createPhoto()]);
    await pressControl('New edit');
    await pressControl('Back');

    await act(async () => decoding.resume());

    expect(await screen.findByLabelText('Mug, Just now')).toBeOnTheScreen();
  });

  it('opens a selection that outlived the activity without showing the picker', async () => {
    const services = await createTestServices();
    services.picker.pendingPhotos.push(await createPhoto());

    await renderApp(services);
    await waitForEditor();

    expect(services.picker.selectionLimits).toEqual([]);
  });

  it('deletes orphaned picker copies at start-up', async () => {
    const services = await createTestServices();
    services.picker.queueSelection([await createPhoto()]);
    await services.picker.pickPhotos(1);

    await renderApp(services);

    await waitFor(() => expect(services.files.listFilePaths('cache')).toEqual([]));
  });
});

describe('picker errors', () => {
  it('leaves no file after a corrupt photo', async () => {
    const services = await renderImportError();

    expect(services.files.listFilePaths()).toEqual([]);
  });

  it('imports another photo after an error', async () => {
    const services = await renderImportError();
    services.picker.queueSelection([await createPhoto()]);

    await pressControl('Choose again');
    await waitForEditor();

    expect(await services.files.listDirectory(DRAFTS_DIRECTORY)).toHaveLength(1);
  });

  it('states the limit for a file that is too large', async () => {
    const services = await renderApp();
    jest.spyOn(services.files, 'getFileSize').mockResolvedValue(201_000_000);
    services.picker.queueSelection([await createPhoto()]);

    await pressControl('New edit');

    expect(await screen.findByText(/larger than 200 MB/)).toBeOnTheScreen();
  });

  it('explains a photo that the system could not fetch', async () => {
    const services = await renderApp();
    services.picker.queueSelection(new Error('Simulated download failure'));

    await pressControl('New edit');

    expect(await screen.findByText(/stored only in the cloud/)).toBeOnTheScreen();
  });
});

describe('denied photo access', () => {
  it('has accessible controls', async () => {
    await renderDenialScreen();

    expectAccessibleControls();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with canAskAgain %s prompts %i times', async (canAskAgain, expectedPromptCount) => {
    const services = await renderDenialScreen(canAskAgain);

    expect(services.picker.promptCount).toBe(expectedPromptCount);
  });

  it('opens the system settings', async () => {
    const services = await renderDenialScreen();

    await pressControl('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('returns to Home', async () => {
    await renderDenialScreen();

    await pressControl('Back to Home');

    expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
  });

  it('opens the picker on return when access was granted', async () => {
    const services = await renderDenialScreen();
    await setAppStatus(services, 'background');
    services.picker.permission = { isGranted: true, canAskAgain: true };

    await setAppStatus(services, 'active');

    await waitFor(() => expect(services.picker.selectionLimits).toEqual([1]));
  });

  it('stays on return when access is still denied', async () => {
    const services = await renderDenialScreen();
    await setAppStatus(services, 'background');

    await setAppStatus(services, 'active');

    expect(screen.getByText(DENIAL_TITLE)).toBeOnTheScreen();
  });
});

describe('low storage warning', () => {
  it('opens the picker on Continue', async () => {
    const services = await renderLowStorageWarning();

    await pressControl('Continue');

    await waitFor(() => expect(services.picker.selectionLimits).toEqual([1]));
  });

  it('does not open the picker on Cancel', async () => {
    const services = await renderLowStorageWarning();

    await pressControl('Cancel');

    expect(services.picker.selectionLimits).toEqual([]);
  });
});
