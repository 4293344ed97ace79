import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Checkerboard } from '@/components/Checkerboard';
import { DURATIONS_MS } from '@/constants/motion';
import { useImageUri } from '@/hooks/useImageUri';
import type { StoragePath } from '@/services/interfaces';

export type ThumbnailFit = 'cover' | 'contain';

interface ThumbnailProps {
  path: StoragePath;
  contentFit: ThumbnailFit;
}

/** Fills its parent. It bypasses the disk cache, so deleting the draft leaves no copy. */
export const Thumbnail = memo(function Thumbnail({
  path,
  contentFit,
}: ThumbnailProps): ReactElement {
  const uri = useImageUri(path);
  return (
    <>
      <Checkerboard squareSize={8} />
      {uri !== null && (
        <Image
          source={{ uri }}
          alt=""
          contentFit={contentFit}
          cachePolicy="memory"
          transition={DURATIONS_MS.long}
          style={styles.image}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
