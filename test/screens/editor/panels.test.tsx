import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FILTERS } from '@/features/editor/config/filters';
import { FONTS } from '@/features/editor/config/fonts';
import { STICKER_GROUPS } from '@/features/editor/config/stickers';
import { TOOLS } from '@/features/editor/config/tools';

import { expectAccessibleControls } from '../support/accessibility';
import { createPhoto, pressControl, restartApp } from '../support/renderApp';
import {
  addCaption,
  dragSlider,
  openEditor,
  readSavedDoc,
  selectOption,
  selectTool,
  typeInDialog,
} from './support';

const [STICKER] = STICKER_GROUPS[0].stickers;

it('gives the controls of every panel a role, a label and a 44 dp target', async () => {
  await openEditor();
  expectAccessibleControls();

  for (const { label } of TOOLS.slice(1)) {
    await selectTool(label);
    expectAccessibleControls();
  }
});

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

    await pressControl(/^Remove BG/);

    expect(await screen.findByText('Your cutout is ready')).toBeOnTheScreen();
  });
});

describe('Crop', () => {
  it('stores the frame on Apply', async () => {
    const services = await openEditor('Crop');

    await selectOption('1:1');
    await pressControl('Apply');

    expect((await readSavedDoc(services, 1)).crop).toMatchObject({
      ratio: '1:1',
      w: 64 / 96,
      h: 1,
    });
  });

  it('adds no history entry on Cancel', async () => {
    await openEditor('Crop');

    await selectOption('1:1');
    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

it('Rotate flips the picture', async () => {
  const services = await openEditor('Rotate');

  await pressControl('Flip vertical');

  expect((await readSavedDoc(services, 1)).flipV).toBe(true);
});

describe('Adjust', () => {
  it('adds one history entry per drag', async () => {
    const services = await openEditor('Adjust');
    await selectOption('Contrast');

    dragSlider('Contrast', 10, 20, 40);

    expect((await readSavedDoc(services, 1)).adjust.contrast).toBe(40);
  });

  it('resets a slider on a double tap', async () => {
    const services = await openEditor('Adjust');
    dragSlider('Brightness', 10, 40);

    dragSlider('Brightness', 70);
    dragSlider('Brightness', 70);

    expect((await readSavedDoc(services, 2)).adjust.brightness).toBe(0);
  });

  it('commits a screen reader increment', async () => {
    const services = await openEditor('Adjust');

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect((await readSavedDoc(services, 1)).adjust.brightness).toBe(5);
  });
});

it('Filters sets a preset and its intensity', async () => {
  const services = await openEditor('Filters');

  await selectOption(FILTERS[2].label);
  dragSlider('Intensity', 90, 60);

  expect((await readSavedDoc(services, 2)).filter).toEqual({
    presetId: FILTERS[2].id,
    intensity: 60,
  });
});

it('Text styles the selected caption', async () => {
  const services = await openEditor();
  await addCaption('Sale');

  for (const option of [`${FONTS[1].label} font`, 'Right', 'Plate', 'Red'])
    await selectOption(option);
  await pressControl('Behind subject', 'checkbox');

  expect((await readSavedDoc(services, 5)).layers).toMatchObject([
    {
      text: 'Sale',
      fontId: FONTS[1].id,
      align: 'right',
      plateColor: '#E5383B',
      isBehindSubject: true,
    },
  ]);
});

describe('a sticker', () => {
  it.each([
    ['Duplicate', 2],
    ['Delete', 0],
  ])('after %s leaves %i layers', async (buttonName, expectedCount) => {
    const services = await openEditor('Stickers');
    await pressControl(STICKER.label);

    await pressControl(buttonName);

    expect((await readSavedDoc(services, 2)).layers).toHaveLength(expectedCount);
  });

  it.each([
    ['moveRight', { x: 0.55 }],
    ['scaleUp', { scale: 1.15 }],
    ['rotateRight', { rotation: 15 }],
  ])('responds to the screen reader action %s', async (actionName, expectedTransform) => {
    const services = await openEditor('Stickers');
    await pressControl(STICKER.label);

    fireEvent(screen.getByLabelText(`Sticker: ${STICKER.label}`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    const [[field, expectedValue]] = Object.entries(expectedTransform);
    expect((await readSavedDoc(services, 2)).layers[0][field]).toBeCloseTo(expectedValue);
  });
});

describe('Subject', () => {
  it('fits the subject in a selected ratio', async () => {
    const services = await openEditor('Subject');

    await selectOption('1:1');

    expect((await readSavedDoc(services, 1)).subjectTransform.scale).toBeCloseTo((0.85 * 64) / 96);
  });

  it.each([
    ['Shadow', 'Ground', 'Softness', { shadow: { kind: 'ground', softness: 70 } }],
    ['Outline', 'Black', 'Width', { outline: { isEnabled: true, color: '#000000', width: 70 } }],
  ])('sets the %s', async (tabName, optionName, sliderName, expectedChanges) => {
    const services = await openEditor('Subject');
    await selectOption(tabName);

    await selectOption(optionName);
    dragSlider(sliderName, 10, 70);

    expect(await readSavedDoc(services, 2)).toMatchObject(expectedChanges);
  });

  it('sets the Edge', async () => {
    const services = await openEditor('Subject');
    await selectOption('Edge');

    dragSlider('Shrink', 10, 30);

    expect((await readSavedDoc(services, 1)).edge).toEqual({ erosion: 30, feather: 0 });
  });
});
