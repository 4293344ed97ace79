import { screen, waitFor } from '@testing-library/react-native';

import { createPhoto, pressControl, restartApp } from '../support/renderApp';
import {
  dragSlider,
  openEditor,
  readSavedDoc,
  selectOption,
  selectTool,
  typeInDialog,
} from './support';

describe('Background', () => {
  it('sets a typed hex color', async () => {
    const services = await openEditor('Background');
    await selectOption('Colour');

    await pressControl(/^Hex colour/);
    await typeInDialog('Hex code', ' fc0 ');
    await pressControl('Apply');

    expect((await readSavedDoc(services, 2)).background).toMatchObject({
      kind: 'color',
      color: '#FFCC00',
    });
  });

  it('names the fault in an invalid hex color', async () => {
    await openEditor('Background');
    await selectOption('Colour');

    await pressControl(/^Hex colour/);
    await typeInDialog('Hex code', 'ffcc0');
    await pressControl('Apply');

    expect(screen.getByText('Use 3 or 6 characters, like FC0 or FFCC00.')).toBeOnTheScreen();
  });

  it('shows the gradient angle as displayed after a rotation', async () => {
    await openEditor('Background');
    await selectOption('Gradient');
    dragSlider('Angle', 10, 30);

    await selectTool('Rotate');
    await pressControl('Rotate right');
    await selectTool('Background');

    expect(screen.getByRole('adjustable', { name: 'Angle' })).toHaveAccessibilityValue({
      now: 120,
    });
  });

  it('sets a picked image', async () => {
    const services = await openEditor('Background');
    services.picker.queueSelection([await createPhoto('Wall.jpg')]);

    await selectOption('Image');

    expect((await readSavedDoc(services, 1)).background.kind).toBe('image');
  });

  it('sets an image whose pick outlived the activity', async () => {
    const services = await openEditor('Background');
    const pickPhotos = jest
      .spyOn(services.picker, 'pickPhotos')
      .mockReturnValue(new Promise(() => undefined));
    await selectOption('Image');
    await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
    services.picker.pendingPhotos.push(await createPhoto('Wall.jpg'));

    await restartApp(services);

    expect((await readSavedDoc(services, 1)).background.kind).toBe('image');
  });

  it('links to the system settings when photo access is denied', async () => {
    const services = await openEditor('Background');
    services.picker.permission = { isGranted: false, canAskAgain: false };

    await selectOption('Image');
    await pressControl('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  it('reports a picked file that is not an image', async () => {
    const services = await openEditor('Background');
    services.picker.queueSelection([{ fileName: 'Wall.jpg', bytes: new Uint8Array(64) }]);

    await selectOption('Image');

    expect(await screen.findByText("This image can't be opened")).toBeOnTheScreen();
  });

  it('offers Remove BG while there is no cutout', async () => {
    await openEditor('Background');

    await pressControl(/^Remove BG to see/);

    expect(await screen.findByText('Your cutout is ready')).toBeOnTheScreen();
  });
});
