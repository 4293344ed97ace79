import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';

import type { SceneImages } from '@/render/scene/types';
import type { EditorSession, Preview } from '@/services/editor/types';

/** Resolves once the UI thread has applied every shared value written so far. */
function waitForUiThread(): Promise<void> {
  return runOnUIAsync(() => {
    'worklet';
  });
}

/** Shares the session's preview images with the UI thread, and retains them while it can draw them. */
export function usePreviewImages(session: EditorSession): SharedValue<SceneImages | null> {
  const sharedImages = useSharedValue<SceneImages | null>(null);

  useEffect(() => {
    let publishedPreview: Preview | null = null;
    let releasePublishedPreview: (() => void) | undefined;

    function publishPreview(preview: Preview | null): void {
      if (preview === publishedPreview) return;
      const releasePreviousPreview = releasePublishedPreview;
      publishedPreview = preview;
      releasePublishedPreview = preview?.retain();
      sharedImages.set(preview?.images ?? null);
      void waitForUiThread().then(releasePreviousPreview);
    }

    publishPreview(session.getSnapshot().preview);
    const unsubscribe = session.subscribe(({ preview }) => publishPreview(preview));
    return () => {
      unsubscribe();
      publishPreview(null);
    };
  }, [session, sharedImages]);

  return sharedImages;
}
