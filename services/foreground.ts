import type { AppStateMonitor } from './interfaces';

export function waitUntilActive(appState: AppStateMonitor): Promise<void> {
  if (appState.getStatus() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((status) => {
      if (status !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Runs the GPU `task` while the app is active. iOS drops GPU commands in the background without
 * an error, so an attempt that overlapped an app switch is discarded and repeated.
 */
export async function runInForeground<Result>(
  appState: AppStateMonitor,
  task: () => Promise<Result>,
): Promise<Result> {
  await waitUntilActive(appState);
  let wasInterrupted = false;
  const unsubscribe = appState.subscribe((status) => {
    wasInterrupted ||= status !== 'active';
  });
  try {
    const result = await task();
    if (!wasInterrupted) return result;
  } catch (error) {
    if (!wasInterrupted) throw error;
  } finally {
    unsubscribe();
  }
  return runInForeground(appState, task);
}
