import { BackHandler } from 'react-native';

import type { AppStateMonitor, AppStatus } from '@/services/interfaces';

import type { PreviewControls } from './controls';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const MIN_LONG_TOUCH_MS = 300;

function getStatus(): AppStatus {
  return document.visibilityState === 'visible' ? 'active' : 'background';
}

export const PAGE_VISIBILITY_APP_STATE: AppStateMonitor = {
  getStatus,
  subscribe(listener) {
    const handleChange = (): void => listener(getStatus());
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};

/** Makes Escape act as Android's Back button. react-native-web's BackHandler only logs an error. */
export function installBackKey(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener(
    'keydown',
    ({ key, timeStamp }) => {
      if (key !== 'Escape') return;
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
    },
    // Text inputs stop the propagation of key events.
    { capture: true },
  );
}

/** Chromium ends a long touch with a click on what has appeared under it, such as a backdrop. */
export function suppressClickAfterLongTouch(): void {
  let lastPress: PointerEvent | undefined;

  function handleClick(click: MouseEvent): void {
    if (lastPress === undefined || (click as PointerEvent).pointerType !== 'touch') return;
    const isLongTouch = click.timeStamp - lastPress.timeStamp >= MIN_LONG_TOUCH_MS;
    if (isLongTouch && click.target !== lastPress.target) click.stopPropagation();
  }

  window.addEventListener('pointerdown', (press) => (lastPress = press), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}

/** Connects the frame that `public/index.html` styles to the app's window size and insets. */
export function installPhoneFrame({ insetTop, insetBottom }: PreviewControls): void {
  const { style } = document.documentElement;
  if (insetTop !== undefined) style.setProperty('--inset-top', `${insetTop}px`);
  if (insetBottom !== undefined) style.setProperty('--inset-bottom', `${insetBottom}px`);

  // react-native-web's Dimensions reads the visual viewport.
  const frame = document.getElementById('root')!;
  Object.defineProperties(window.visualViewport, {
    width: { get: () => frame.clientWidth },
    height: { get: () => frame.clientHeight },
  });
  // Libraries read the dimensions at import, which caches the size of the browser's window.
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
