import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TAB_ROLE } from '@/constants/accessibility';
import type { Draft } from '@/core/draft';
import type { EditDoc } from '@/core/editDoc';
import type { Point } from '@/core/geometry/types';
import type { TestServices } from '@/test/fakes/services';

import { openNewDraft, pressControl, renderApp, setAppStatus } from '../support/renderApp';

/** Four dp per pixel of the default photo. */
const CANVAS_SIZE = { width: 384, height: 256 };
export const CANVAS_CENTER = { x: 192, y: 128 };

/** Skia's mock renders `Canvas` as a `View`, which lacks this method. */
export const redrawCanvas = jest.fn();
Object.assign(View.prototype, { redraw: redrawCanvas });

/** Jest computes no layout. */
export async function layOutView(testId: string) {
  fireEvent(await screen.findByTestId(testId, { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: CANVAS_SIZE },
  });
}

export function selectTool(name: string) {
  return pressControl(name, TAB_ROLE);
}

export function selectOption(name: string) {
  return pressControl(name, 'radio');
}

export async function openEditor(toolName?: string, existingServices?: TestServices) {
  const services = await renderApp(existingServices);
  await openNewDraft(services);
  await layOutView('canvas-container');
  if (toolName !== undefined) await selectTool(toolName);
  return services;
}

export async function readStoredDraft({ files }: TestServices) {
  const [draftId] = (await files.listDirectory('data/drafts')).filter(
    (name) => !name.includes('.'),
  );
  const draft: Draft = JSON.parse(await files.readText(`data/drafts/${draftId}/draft.json`));
  return { ...draft, doc: JSON.parse(draft.docJson) as EditDoc };
}

/** Saves through an app switch, and returns the doc once the record has `historyCursor` edits. */
export async function readSavedDoc(services: TestServices, historyCursor: number) {
  await setAppStatus(services, 'background');
  await waitFor(async () =>
    expect((await readStoredDraft(services)).historyCursor).toBe(historyCursor),
  );
  await setAppStatus(services, 'active');
  return (await waitFor(() => readStoredDraft(services))).doc;
}

export function getSlider(label: string) {
  return screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
}

export function dragSlider(label: string, ...values: number[]) {
  fireEvent(getSlider(label), 'slidingStart');
  values.forEach((value) => fireEvent(getSlider(label), 'valueChange', value));
  fireEvent(getSlider(label), 'slidingComplete', values.at(-1));
}

export async function sendTouch(
  callbackName: 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp',
  point: Point,
) {
  const { handlers } = getByGestureTestId('canvas-gesture') as GestureType;
  const event = {
    changedTouches: [{ id: 0, ...point }],
    numberOfTouches: callbackName === 'onTouchesUp' ? 0 : 1,
  };
  const stateManager = { activate: jest.fn(), end: jest.fn() };
  await act(async () => handlers[callbackName]!(event as never, stateManager as never));
}

export async function typeInDialog(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function addCaption(text: string) {
  await selectTool('Text');
  await pressControl('Add text');
  await typeInDialog('Your text', text);
  await pressControl('Done');
  await screen.findByRole('button', { name: 'Delete' });
}
