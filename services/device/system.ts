import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateMonitor, AppStatus, Haptics, KeepAwake, ShareSheet } from '../interfaces';
import { ignoreError } from '../tasks';
import { getFileUri } from './fileUri';

const KEEP_AWAKE_TAG = 'cutleaf';

const FEEDBACK_PLAYERS: Record<Parameters<Haptics['playFeedback']>[0], () => Promise<void>> = {
  light: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

/** iOS reports `unknown` during launch, which counts as active. */
function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'inactive' || status === 'background' ? status : 'active';
}

export const appState: AppStateMonitor = {
  getStatus: () => convertStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(convertStatus(status)),
    );
    return () => subscription.remove();
  },
};

export const shareSheet: ShareSheet = {
  shareImage: async (path, format) => shareAsync(getFileUri(path), { mimeType: `image/${format}` }),
};

export const keepAwake: KeepAwake = {
  activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
  deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // Feedback is optional, so a device that cannot play it is not an error.
    FEEDBACK_PLAYERS[kind]().catch(ignoreError);
  },
};
