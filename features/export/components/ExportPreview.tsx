import { useEffect, useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Checkerboard } from '@/components/Checkerboard';
import { PictureCanvas } from '@/components/PictureCanvas';
import { SHADOWS } from '@/constants/shadows';
import { useServices } from '@/context/ServicesProvider';
import type { EditDoc } from '@/core/editDoc';
import { createRectFromSize, getContainedRect, getLongEdge } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import type { Size } from '@/core/geometry/types';
import { DEFAULT_VIEWPORT, getDetailRegion } from '@/core/geometry/viewport';
import { usePreviewImages } from '@/features/editor/hooks/usePreviewImages';
import { recordPicture } from '@/render/canvas/picture';
import { getImageSize } from '@/render/image';
import { drawSceneInRect } from '@/render/scene/drawScene';
import { getRequiredEffects } from '@/render/scene/effectImages';
import type { EditorSession } from '@/services/editor/types';

interface ExportPreviewProps {
  session: EditorSession;
  /** The doc of the export, which a preset changes. */
  doc: EditDoc;
  maxSize: Size;
}

export function ExportPreview({ session, doc, maxSize }: ExportPreviewProps): ReactElement {
  const { skia } = useServices();
  const previewImages = usePreviewImages(session);
  const { sourceSize, preview } = session.getSnapshot();
  const { resources } = preview;
  const pixelRatio = PixelRatio.get();
  const rect = useMemo(
    () => createRectFromSize(getContainedRect(getOutputSize(doc, sourceSize), maxSize)),
    [doc, sourceSize, maxSize],
  );

  useEffect(() => {
    const view = {
      doc,
      sourceSize,
      canvasSize: rect,
      hasHandleMargin: false,
      viewport: DEFAULT_VIEWPORT,
    };
    const previewSize = getImageSize(session.getSnapshot().preview.images.subject.cutout);
    session.setDetailRegion(getDetailRegion(view, pixelRatio, getLongEdge(previewSize)));
    session.setAdditionalEffects(getRequiredEffects(doc));
    return () => session.setAdditionalEffects(null);
  }, [session, doc, sourceSize, rect, pixelRatio]);

  const picture = useDerivedValue(() =>
    recordPicture(skia, rect, (canvas) => {
      const images = previewImages.get();
      if (images !== null)
        drawSceneInRect(skia, canvas, { doc, images, resources }, rect, {
          pixelRatio,
          sampling: 'mipmapped',
        });
    }),
  );

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel="Export preview"
      style={[styles.frame, { width: rect.width, height: rect.height }]}
    >
      <Checkerboard />
      <PictureCanvas picture={picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { boxShadow: SHADOWS.card },
});
