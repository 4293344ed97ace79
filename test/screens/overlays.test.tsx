import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { OverlayProvider, useOverlays } from '@/context/OverlayProvider';
import type { Overlays } from '@/context/overlays';
import { ServicesProvider } from '@/context/ServicesProvider';
import type { AppServices } from '@/services/appServices';

import { expectAccessibleControls } from './support/accessibility';
import { itOnAndroid, pressAndroidBack } from './support/androidBack';
import { pressControl, waitForTextRemoval } from './support/renderApp';

const DIALOG_OPTIONS = {
  title: 'Unsaved edits',
  message: 'Choose what to do.',
  actions: [
    { id: 'discard', label: 'Discard' },
    { id: 'keep', label: 'Keep' },
    { id: 'retry', label: 'Retry' },
  ],
};
const INPUT_OPTIONS = { title: 'Caption', label: 'Text', confirmLabel: 'Done', initialValue: '' };

/** Mounts the overlay host, calls `openOverlay`, and wraps its result so a promise stays pending. */
async function renderOverlay<Result>(openOverlay: (overlays: Overlays) => Result) {
  const { result: overlaysRef } = renderHook(useOverlays, {
    wrapper: ({ children }) => (
      <ServicesProvider services={{} as AppServices}>
        <OverlayProvider>{children}</OverlayProvider>
      </ServicesProvider>
    ),
  });
  let result!: Result;
  await act(async () => void (result = openOverlay(overlaysRef.current)));
  return { result, overlays: overlaysRef.current };
}

describe('dialog', () => {
  it('resolves to the id of the pressed action', async () => {
    const { result } = await renderOverlay((overlays) => overlays.showDialog(DIALOG_OPTIONS));

    await pressControl('Keep');

    expect(await result).toBe('keep');
  });

  it('hides the overlay beneath it from screen readers', async () => {
    const { overlays } = await renderOverlay(({ showDialog }) => showDialog(DIALOG_OPTIONS));

    await act(async () => void overlays.showMessage({ title: 'Notice', message: 'Read this.' }));

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'OK',
    ]);
  });

  itOnAndroid('resolves to null on Android Back', async () => {
    const { result } = await renderOverlay((overlays) => overlays.showDialog(DIALOG_OPTIONS));

    await pressAndroidBack();

    expect(await result).toBeNull();
  });
});

describe('input dialog', () => {
  it('has accessible controls', async () => {
    await renderOverlay((overlays) => overlays.showInputDialog(INPUT_OPTIONS));

    expectAccessibleControls();
  });

  it('resolves to multiline text', async () => {
    const { result } = await renderOverlay((overlays) =>
      overlays.showInputDialog({ ...INPUT_OPTIONS, isMultiline: true }),
    );
    fireEvent.changeText(screen.getByLabelText('Text'), 'Big\nsale');

    await pressControl('Done');

    expect(await result).toBe('Big\nsale');
  });

  itOnAndroid('keeps typed text when the user declines to discard it on Android Back', async () => {
    await renderOverlay((overlays) => overlays.showInputDialog(INPUT_OPTIONS));
    fireEvent.changeText(screen.getByLabelText('Text'), 'Sale');
    await pressAndroidBack();

    await pressControl('Keep typing');

    expect(screen.getByLabelText('Text')).toHaveDisplayValue('Sale');
  });
});

describe('toast', () => {
  it('is announced to screen readers', async () => {
    await renderOverlay((overlays) => overlays.showToast('Saved'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  it('replaces the previous toast', async () => {
    const { overlays } = await renderOverlay(({ showToast }) => showToast('First'));

    act(() => overlays.showToast('Second'));

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  it('closes by itself', async () => {
    await renderOverlay((overlays) => overlays.showToast('Saved'));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await waitForTextRemoval('Saved');
  });
});

describe('loading overlay', () => {
  it('is mounted before the task starts', async () => {
    const { result } = await renderOverlay((overlays) =>
      overlays.runWithLoading('Working…', async () => screen.queryByText('Working…') !== null),
    );

    expect(await result).toBe(true);
  });

  it('closes when the task rejects', async () => {
    const { result } = await renderOverlay((overlays) =>
      Promise.allSettled([
        overlays.runWithLoading('Working…', () => Promise.reject(new Error('Simulated failure'))),
      ]),
    );
    await result;

    expect(screen.queryByText('Working…')).not.toBeOnTheScreen();
  });

  itOnAndroid('stays open on Android Back', async () => {
    await renderOverlay((overlays) =>
      overlays.runWithLoading('Working…', () => new Promise(() => {})),
    );

    await pressAndroidBack();

    expect(screen.getByText('Working…')).toBeOnTheScreen();
  });
});
