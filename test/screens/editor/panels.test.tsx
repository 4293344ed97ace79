import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FILTERS } from '@/features/editor/config/filters';
import { FONTS } from '@/features/editor/config/fonts';
import { STICKER_GROUPS } from '@/features/editor/config/stickers';
import { TOOLS } from '@/features/editor/config/tools';

import { expectAccessibleControls } from '../support/accessibility';
import { pressControl } from '../support/renderApp';
import {
  addCaption,
  CANVAS_CENTER,
  dragSlider,
  openEditor,
  readSavedDoc,
  readStoredDraft,
  selectOption,
  selectTool,
  sendTouch,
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

it('Rotate flips the output', async () => {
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

it('Bring forward puts a caption in front of the subject', async () => {
  const services = await openEditor();
  await addCaption('Sale');
  await pressControl('Behind subject', 'checkbox');

  await pressControl('Bring forward');

  expect((await readSavedDoc(services, 3)).layers[0].isBehindSubject).toBe(false);
});

it('Tap to remove makes a cutout in one history entry', async () => {
  const services = await openEditor('Brush');
  await selectOption('Tap to remove');

  await sendTouch('onTouchesDown', CANVAS_CENTER);
  await sendTouch('onTouchesUp', CANVAS_CENTER);

  await waitFor(async () =>
    expect(await readStoredDraft(services)).toMatchObject({ historyCursor: 1, state: 'cutout' }),
  );
});

it('Compare toggles on a VoiceOver double tap', async () => {
  await openEditor();

  fireEvent(screen.getByLabelText('Compare with original'), 'accessibilityTap');

  expect(screen.getByText('Original')).toBeOnTheScreen();
});
