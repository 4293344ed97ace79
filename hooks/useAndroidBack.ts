import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useOverlays } from '@/context/OverlayProvider';

/**
 * Calls `onBackPress` while the screen is focused and no overlay is open. It returns true to
 * consume the press, or false to let the navigator go back.
 */
export function useAndroidBack(onBackPress: () => boolean): void {
  const isFocused = useIsFocused();
  const overlays = useOverlays();
  // The newest listener runs first, and a screen can gain focus under an overlay that is open.
  const handleBackPress = useEffectEvent(() => overlays.dismissTopOverlay() || onBackPress());

  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
