import { act, fireEvent, render, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/App';
import * as canvasState from '@/features/editor/hooks/useCanvasState';
import { createTestServices, type TestServices } from '@/test/fakes/services';

import { openNewDraft, pressControl, waitForEditor } from '../support/renderApp';
import { addCaption, CANVAS_CENTER, getSlider, layOutView, selectTool, sendTouch } from './support';

const FRAME_OFFSETS = [20, 40, 60];

afterEach(() => jest.restoreAllMocks());

async function openProfiledEditor() {
  const services = await createTestServices();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await openNewDraft(services);
  await layOutView('canvas-container');
  return { services, onRender };
}

/** Calls `sendInput` once per offset, and each time waits until the canvas has recorded a frame. */
async function drawFrames({ skia }: TestServices, sendInput: (offset: number) => unknown) {
  const createRecorder = jest.spyOn(skia, 'PictureRecorder');
  for (const offset of FRAME_OFFSETS) {
    createRecorder.mockClear();
    await act(async () => sendInput(offset));
    await waitFor(() => expect(createRecorder).toHaveBeenCalled());
  }
}

function movePointer(offset: number) {
  return sendTouch('onTouchesMove', { ...CANVAS_CENTER, x: CANVAS_CENTER.x + offset });
}

it('renders no component while painting', async () => {
  const { services, onRender } = await openProfiledEditor();
  await selectTool('Brush');
  await sendTouch('onTouchesDown', CANVAS_CENTER);
  await drawFrames(services, movePointer);
  onRender.mockClear();

  await drawFrames(services, movePointer);

  expect(onRender).not.toHaveBeenCalled();
});

it('renders no component while a layer is dragged', async () => {
  const { services, onRender } = await openProfiledEditor();
  await addCaption('Sale');
  // Reopening completes the autosave, which renders Home.
  await pressControl('Back');
  await pressControl(/^Mug/);
  await waitForEditor();
  await layOutView('canvas-container');
  await sendTouch('onTouchesDown', CANVAS_CENTER);
  await drawFrames(services, movePointer);
  onRender.mockClear();

  await drawFrames(services, movePointer);

  expect(onRender).not.toHaveBeenCalled();
});

describe('a slider frame', () => {
  async function startSliderDrag() {
    const { services } = await openProfiledEditor();
    await selectTool('Adjust');
    fireEvent(getSlider('Brightness'), 'slidingStart');
    const drawSliderFrames = () =>
      drawFrames(services, (value) => fireEvent(getSlider('Brightness'), 'valueChange', value));
    await drawSliderFrames();
    return { services, drawSliderFrames };
  }

  it('does not render the canvas component', async () => {
    const { drawSliderFrames } = await startSliderDrag();
    const renderCanvas = jest.spyOn(canvasState, 'useCanvasState');

    await drawSliderFrames();

    expect(renderCanvas).not.toHaveBeenCalled();
  });

  it('decodes no image and allocates no pixel buffer', async () => {
    const { services, drawSliderFrames } = await startSliderDrag();
    const { skia, pixelWorker } = services;
    const spies = [
      jest.spyOn(pixelWorker, 'runTask'),
      jest.spyOn(skia.Image, 'MakeImageFromEncoded'),
      jest.spyOn(skia.Image, 'MakeImage'),
      jest.spyOn(skia.Surface, 'Make'),
      jest.spyOn(skia.Surface, 'MakeOffscreen'),
    ];

    await drawSliderFrames();

    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });
});
