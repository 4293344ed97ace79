import { act, fireEvent, screen } from '@testing-library/react-native';

import { getDraftDirectory, RECORD_FILE_NAME, resolveDraftPath } from '@/services/drafts/paths';

import { expectAccessibleControls } from './support/accessibility';
import { itOnAndroid, pressAndroidBack } from './support/androidBack';
import { openDraftSheet } from './support/home';
import {
  createServicesWithDrafts,
  pressControl,
  renderApp,
  renderAppWithDrafts,
  waitForEditor,
} from './support/renderApp';

const HOUR_MS = 3_600_000;

/** Renders Home with the drafts Mug and Vase, after replacing the stored record of Mug. */
async function renderWithRecord(createRecordText: (record: object) => string) {
  const { services, draftIds } = await createServicesWithDrafts('Mug', 'Vase');
  const recordPath = resolveDraftPath(draftIds[0], RECORD_FILE_NAME);
  const record = JSON.parse(await services.files.readText(recordPath));
  await services.files.writeFile(recordPath, createRecordText(record));
  await renderApp(services);
}

function renderWithRecordFields(fields: object) {
  return renderWithRecord((record) => JSON.stringify({ ...record, ...fields }));
}

async function submitNewTitle(title: string) {
  await openDraftSheet('Mug');
  await pressControl('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), title);
  await pressControl('Rename');
}

describe('Home without drafts', () => {
  it('shows "No drafts yet" and the New edit button', async () => {
    await renderApp();

    expect(screen.getByText('No drafts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New edit' })).toBeOnTheScreen();
  });

  it('has accessible controls', async () => {
    await renderApp();

    expectAccessibleControls();
  });
});

describe('Home grid', () => {
  it('has accessible controls', async () => {
    await renderAppWithDrafts('Mug');

    expectAccessibleControls();
  });

  it('lists drafts newest first with relative times', async () => {
    await renderWithRecordFields({ updatedAt: Date.now() - 3 * HOUR_MS });
    await screen.findByText('3 hours ago');

    const labels = screen
      .getAllByLabelText(/^(Mug|Vase),/)
      .map((tile) => tile.props.accessibilityLabel);

    expect(labels).toEqual(['Vase, Just now', 'Mug, 3 hours ago']);
  });

  it('shows the badge of a draft whose segmentation failed', async () => {
    await renderWithRecordFields({ state: 'failed' });

    expect(await screen.findByLabelText('Mug, Just now, No subject')).toBeOnTheScreen();
  });

  it('opens a pressed draft in the Editor', async () => {
    await renderAppWithDrafts('Mug');

    await pressControl(/^Mug/);

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('disables swipe back on the Editor screen', async () => {
    await renderAppWithDrafts('Mug');
    await pressControl(/^Mug/);
    await waitForEditor();

    const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => `${type}` === 'RNSScreen');

    expect(nativeScreens.at(-1).props.gestureEnabled).toBe(false);
  });

  it('lists an unreadable draft beside the readable one', async () => {
    await renderWithRecord(() => '{"truncated');

    expect(await screen.findByText('Damaged')).toBeOnTheScreen();
    expect(screen.getByText('Vase')).toBeOnTheScreen();
  });

  it('explains a draft of a newer format instead of opening it', async () => {
    await renderWithRecordFields({ formatVersion: 99 });

    await pressControl(/^Newer draft/);

    expect(await screen.findByText('Update Cutleaf to open this draft')).toBeOnTheScreen();
  });
});

describe('draft action sheet', () => {
  it('has accessible controls', async () => {
    await renderAppWithDrafts('Mug');

    await openDraftSheet('Mug');

    expectAccessibleControls();
  });

  it('plays light haptic feedback on long press', async () => {
    const services = await renderAppWithDrafts('Mug');

    await openDraftSheet('Mug');

    expect(services.haptics.playedFeedback).toEqual(['light']);
  });

  it('opens from the screen reader action', async () => {
    await renderAppWithDrafts('Mug');
    const event = { nativeEvent: { actionName: 'longpress' } };

    await act(async () => fireEvent(screen.getByLabelText(/^Mug/), 'accessibilityAction', event));

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  itOnAndroid('closes on Android Back', async () => {
    await renderAppWithDrafts('Mug');
    await openDraftSheet('Mug');

    await pressAndroidBack();

    expect(screen.queryByText('Duplicate')).not.toBeOnTheScreen();
  });

  it('duplicates the draft', async () => {
    await renderAppWithDrafts('Mug');
    await openDraftSheet('Mug');

    await pressControl('Duplicate');

    expect(await screen.findByText('Mug copy')).toBeOnTheScreen();
  });

  it('warns before Duplicate when storage is low', async () => {
    const services = await renderAppWithDrafts('Mug');
    services.files.freeSpaceBytes = 99_000_000;
    await openDraftSheet('Mug');

    await pressControl('Duplicate');

    expect(await screen.findByText('Storage is almost full')).toBeOnTheScreen();
  });

  it('reports a Duplicate that cannot be written', async () => {
    const services = await renderAppWithDrafts('Mug');
    services.files.shouldFailWrite = () => true;
    await openDraftSheet('Mug');

    await pressControl('Duplicate');

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
  });

  it('renames the draft with the trimmed text', async () => {
    await renderAppWithDrafts('Mug');

    await submitNewTitle('  Blue mug ');

    expect(await screen.findByLabelText('Blue mug, Just now')).toBeOnTheScreen();
  });

  it('rejects a blank title', async () => {
    await renderAppWithDrafts('Mug');

    await submitNewTitle('  ');

    expect(screen.getByText('Enter a name for this draft.')).toBeOnTheScreen();
  });

  it('deletes the files of the draft after confirmation', async () => {
    const { services, draftIds } = await createServicesWithDrafts('Mug', 'Vase');
    await renderApp(services);
    await openDraftSheet('Mug');
    await pressControl('Delete');

    await pressControl('Delete');

    await screen.findByText('1 draft');
    expect(services.files.listFilePaths(getDraftDirectory(draftIds[0]))).toEqual([]);
  });

  it('keeps the draft when the confirmation is cancelled', async () => {
    await renderAppWithDrafts('Mug');
    await openDraftSheet('Mug');
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(screen.getByLabelText(/^Mug/)).toBeOnTheScreen();
  });

  it('deletes an unreadable draft on request', async () => {
    await renderWithRecord(() => '');
    await openDraftSheet('Damaged');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(await screen.findByText('1 draft')).toBeOnTheScreen();
  });
});
