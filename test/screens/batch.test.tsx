import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@/test/fakes/services';
import type { PhotoFile } from '@/test/fakes/system';
import { suspendCall } from '@/test/support/suspendCall';

import { expectAccessibleControls } from './support/accessibility';
import { itOnAndroid, pressAndroidBack } from './support/androidBack';
import { openDraftSheet } from './support/home';
import {
  createPhoto,
  openTab,
  pressControl,
  renderApp,
  renderAppWithDrafts,
  restartApp,
} from './support/renderApp';

async function startBatch(services: TestServices, extraPhotos: PhotoFile[] = []) {
  const photos = [await createPhoto('Mug.jpg'), await createPhoto('Vase.jpg')];
  services.picker.queueSelection([...photos, ...extraPhotos]);
  await pressControl('Batch');
}

/** Renders a batch of two photos whose inference with the 1-based `inferenceNumber` is suspended. */
async function renderRunningBatch(inferenceNumber = 2) {
  const services = await renderApp();
  const inference = suspendCall(services.modelRuntime, 'createAlpha', inferenceNumber);
  await startBatch(services);
  await inference.reached;
  await screen.findByRole('button', { name: 'Cancel' });
  return { services, inference };
}

async function renderReview(extraPhotos?: PhotoFile[]) {
  const services = await renderApp();
  await startBatch(services, extraPhotos);
  await screen.findByText('2 photos ready');
  return services;
}

async function renderSelection() {
  const services = await renderAppWithDrafts('Mug', 'Vase', 'Lamp');
  await openDraftSheet('Mug');
  await pressControl('Select');
  await pressControl(/^Vase/, 'checkbox');
  return services;
}

function getSavedFileNames({ gallery }: TestServices) {
  return gallery.savedImages.map(({ fileName }) => fileName).sort();
}

describe('a running batch', () => {
  it('has accessible controls', async () => {
    await renderRunningBatch();

    expectAccessibleControls();
  });

  it('asks the picker for up to 100 photos', async () => {
    const { services } = await renderRunningBatch();

    expect(services.picker.selectionLimits).toEqual([100]);
  });

  it('shows progress and the time left', async () => {
    await renderRunningBatch();

    expect(await screen.findByText(/^1 of 2 done, about .+ left$/)).toBeOnTheScreen();
  });

  it('offers the finished photos for export after Cancel', async () => {
    await renderRunningBatch();
    await pressControl('Cancel');

    await pressControl('Skip the rest');

    expect(await screen.findByText('1 photo ready')).toBeOnTheScreen();
  });

  it('asks before a new batch replaces it', async () => {
    await renderRunningBatch();
    await pressControl('Back');

    await pressControl('Batch');

    expect(await screen.findByText('End the unfinished batch?')).toBeOnTheScreen();
  });

  it('drops a waiting draft that is deleted on Home', async () => {
    const { inference } = await renderRunningBatch(1);
    await pressControl('Back');
    await openDraftSheet('Vase');
    await pressControl('Delete');
    await pressControl('Delete');
    await screen.findByText('1 draft');

    inference.resume();

    expect(await screen.findByText('1 photo ready')).toBeOnTheScreen();
  });

  it('leaves no file after Clear all', async () => {
    const { services, inference } = await renderRunningBatch();
    await pressControl('Back');
    await openTab('Settings');
    await pressControl('Clear all drafts');
    await pressControl('Clear all');
    await screen.findByText('All drafts cleared');

    inference.resume();
    await waitFor(() => expect(services.modelRuntime.releaseCount).toBe(1));

    expect(services.files.listFilePaths()).toEqual([]);
  });

  it('resumes from Home after a crash', async () => {
    const { services } = await renderRunningBatch();
    await restartApp(await createTestServices({ files: services.files.clone() }));

    await pressControl('Resume');

    expect(await screen.findByText('2 photos ready')).toBeOnTheScreen();
  });

  it('warns before picking when storage is low', async () => {
    const services = await renderApp();
    services.files.freeSpaceBytes = 99_000_000;

    await startBatch(services);

    expect(await screen.findByText('Storage is almost full')).toBeOnTheScreen();
  });
});

describe('batch review', () => {
  it('explains a photo that could not be opened', async () => {
    await renderReview([{ fileName: 'notes.jpg', bytes: new Uint8Array(32) }]);

    await pressControl("notes.jpg, Can't open");

    expect(screen.getByText("This image can't be opened")).toBeOnTheScreen();
  });

  it('marks a photo in which no subject was found', async () => {
    const services = await renderApp();
    services.modelRuntime.createAlpha = ({ width, height }) => new Uint8Array(width * height);

    await startBatch(services);

    expect(await screen.findByLabelText('Vase, No subject')).toBeOnTheScreen();
  });

  it('opens a pressed photo in the Editor', async () => {
    await renderReview();

    await pressControl('Mug, Cut out');

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('has accessible export controls', async () => {
    await renderReview();
    await pressControl('Export all');

    await pressControl('Style of one draft', 'radio');

    expectAccessibleControls();
  });

  it('saves every photo with the selected preset', async () => {
    const services = await renderReview();
    await pressControl('Export all');
    await pressControl('Shops', 'radio');
    await pressControl('Amazon', 'radio');

    await pressControl('Save all');
    await screen.findByRole('alert', { name: 'Saved' });

    expect(getSavedFileNames(services)).toEqual(['Mug.jpg', 'Vase.jpg']);
  });

  it('links to the system settings when gallery access is denied', async () => {
    const services = await renderReview();
    services.gallery.permission = { isGranted: false, canAskAgain: false };
    await pressControl('Export all');
    await pressControl('Save all');

    await pressControl('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
  });
});

describe('selecting drafts on Home', () => {
  it('has accessible controls', async () => {
    await renderSelection();

    expectAccessibleControls();
  });

  it('selects every draft with Select all', async () => {
    await renderSelection();

    await pressControl('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it('deletes only the selected drafts', async () => {
    await renderSelection();
    await pressControl('Delete');

    await pressControl('Delete');
    await screen.findByText('1 draft');

    expect(screen.getByLabelText(/^Lamp/)).toBeOnTheScreen();
  });

  it('exports only the selected drafts', async () => {
    const services = await renderSelection();
    await pressControl('Export');

    await pressControl('Save all');
    await screen.findByText('2 photos saved');

    expect(getSavedFileNames(services)).toEqual(['Mug.png', 'Vase.png']);
  });

  it('leaves no batch on Home when the export is abandoned', async () => {
    await renderSelection();
    await pressControl('Export');

    await pressControl('Back');

    expect(screen.queryByLabelText('View batch')).not.toBeOnTheScreen();
  });

  itOnAndroid('ends the selection on Android Back', async () => {
    await renderSelection();

    await pressAndroidBack();

    expect(screen.queryByText('2 selected')).not.toBeOnTheScreen();
  });
});
