import { screen } from '@testing-library/react-native';

import { DEFAULT_DOC } from '@/core/editDoc';

import { pressControl } from '../support/renderApp';
import { dragSlider, openEditor, readSavedDoc, selectOption, selectTool } from './support';

describe('Subject', () => {
  it('trims the frame to the cutout', async () => {
    const services = await openEditor('Remove BG');
    await selectTool('Subject');

    await pressControl('Trim');

    expect((await readSavedDoc(services, 2)).crop.w).toBeLessThan(0.9);
  });

  it('resets a fitted subject', async () => {
    const services = await openEditor('Subject');
    await pressControl('Fit');

    await pressControl('Reset');

    expect(await readSavedDoc(services, 2)).toEqual(DEFAULT_DOC);
  });

  it('shows progress while the outline is computed', async () => {
    const services = await openEditor('Subject');
    await selectOption('Outline');
    jest.spyOn(services.pixelWorker, 'runTask').mockReturnValue(new Promise(() => undefined));

    await selectOption('Black');

    expect(screen.getByText('Working…')).toBeOnTheScreen();
  });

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
