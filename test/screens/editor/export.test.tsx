import { screen, waitFor } from '@testing-library/react-native';

import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/renderApp';
import { layOutView, openEditor, selectOption } from './support';

async function openExport(backgroundKind = 'None') {
  const services = await openEditor('Background');
  await selectOption(backgroundKind);
  await pressControl('Export');
  await layOutView('preview-container');
  return services;
}

async function selectAmazonPreset() {
  await selectOption('Shops');
  await selectOption('Amazon');
}

it('gives every control a role, a label and a 44 dp target', async () => {
  await openExport();

  expectAccessibleControls();
});

it('disables JPEG without a background', async () => {
  await openExport();

  expect(screen.getByRole('radio', { name: 'JPEG' })).toBeDisabled();
});

it('saves the selected format under the title of the draft', async () => {
  const services = await openExport('Colour');
  await selectOption('JPEG');

  await pressControl('Save');

  await screen.findByText('Saved');
  expect(services.gallery.savedImages.map(({ fileName }) => fileName)).toEqual(['Mug.jpg']);
});

it('opens the share sheet with the exported file', async () => {
  const services = await openExport();

  await pressControl('Share');

  await waitFor(() =>
    expect(services.shareSheet.sharedImages.map(({ fileName }) => fileName)).toEqual(['Mug.png']),
  );
});

it('links to the system settings when write access is denied', async () => {
  const services = await openExport();
  services.gallery.permission = { isGranted: false, canAskAgain: false };

  await pressControl('Save');
  await pressControl('Open settings');

  expect(services.systemSettings.openCount).toBe(1);
});

it('reports a failed save', async () => {
  const services = await openExport();
  services.gallery.saveError = new Error('No space left on device');

  await pressControl('Save');

  expect(await screen.findByText("Couldn't save the picture")).toBeOnTheScreen();
});

it('says that a small photo gives a smaller file than the preset', async () => {
  await openExport();

  await selectAmazonPreset();

  expect(screen.getByText(/^Smaller than 2000 × 2000 px/)).toBeOnTheScreen();
});

it('leaves the draft unchanged after saving with a preset', async () => {
  await openExport();
  await selectAmazonPreset();

  await pressControl('Save');
  await screen.findByText('Saved');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
});
