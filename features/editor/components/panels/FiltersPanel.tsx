import { useMemo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { PictureCanvas } from '@/components/PictureCanvas';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/radii';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesProvider';
import { inflateRect } from '@/core/geometry/rect';
import { drawFilterThumbnails, type FilterThumbnail } from '@/render/canvas/drawFilterThumbnails';
import { recordPicture } from '@/render/canvas/picture';

import { FILTERS } from '../../config/filters';
import { DocSlider } from '../controls/DocSlider';
import { PanelSection } from '../controls/PanelSection';
import { ScrollRow } from '../controls/ScrollRow';
import { useEditor, useEditorState } from '../EditorProvider';

const FILTER_OPTIONS = [{ id: null, label: 'None' }, ...FILTERS];
const THUMBNAIL_LENGTH = 60;
const THUMBNAIL_MARGIN = 6;
const SELECTED_OUTSET = 1.5;
const CELL_LENGTH = THUMBNAIL_LENGTH + 2 * THUMBNAIL_MARGIN;
const STRIP_SIZE = { width: FILTER_OPTIONS.length * CELL_LENGTH, height: CELL_LENGTH };
const THUMBNAIL_BACKGROUND = COLORS.surfaceMuted;

function layOutThumbnails(selectedPresetId: string | null): FilterThumbnail[] {
  return FILTER_OPTIONS.map(({ id }, index) => {
    const cellRect = { x: index * CELL_LENGTH, y: 0, width: CELL_LENGTH, height: CELL_LENGTH };
    const outset = id === selectedPresetId ? SELECTED_OUTSET : 0;
    return {
      presetId: id,
      rect: inflateRect(cellRect, outset - THUMBNAIL_MARGIN),
      backgroundColor: THUMBNAIL_BACKGROUND,
    };
  });
}

/** All thumbnails share one canvas, because each canvas is a native GPU surface. */
function ThumbnailStrip(): ReactElement {
  const { skia } = useServices();
  const { previewImages } = useEditor();
  const doc = useEditorState((state) => state.doc);
  const resources = useEditorState((state) => state.preview.resources);
  const selectedPresetId = doc.filter?.presetId ?? null;
  const thumbnails = useMemo(() => layOutThumbnails(selectedPresetId), [selectedPresetId]);
  const pixelRatio = PixelRatio.get();

  const picture = useDerivedValue(() =>
    recordPicture(skia, STRIP_SIZE, (canvas) => {
      const images = previewImages.get();
      if (images !== null)
        drawFilterThumbnails(skia, canvas, { doc, images, resources }, thumbnails, pixelRatio);
    }),
  );

  return (
    <View style={styles.strip}>
      <PictureCanvas picture={picture} />
    </View>
  );
}

export function FiltersPanel(): ReactElement {
  const { session } = useEditor();
  const filter = useEditorState((state) => state.doc.filter);
  const selectedPresetId = filter?.presetId ?? null;

  function selectPreset(presetId: string | null): void {
    if (presetId === selectedPresetId) return;
    session.updateDoc((doc) => ({
      ...doc,
      filter: presetId === null ? null : { presetId, intensity: 100 },
    }));
  }

  return (
    <PanelSection>
      <ScrollRow>
        <View style={styles.options}>
          <ThumbnailStrip />
          {FILTER_OPTIONS.map(({ id, label }) => (
            <Touchable
              key={label}
              accessibilityRole="radio"
              accessibilityLabel={label}
              aria-checked={id === selectedPresetId}
              onPress={() => selectPreset(id)}
              style={styles.option}
            >
              {id === selectedPresetId && <View style={styles.selectedDot} />}
              <AppText
                variant="tiny"
                weight={id === selectedPresetId ? 'bold' : 'medium'}
                color={id === selectedPresetId ? 'primaryDark' : 'textSecondary'}
                align="center"
                isCompact
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </ScrollRow>
      <DocSlider
        label="Intensity"
        value={filter?.intensity ?? 100}
        isDisabled={filter === null}
        applyValue={(doc, intensity) => ({
          ...doc,
          filter: doc.filter && { ...doc.filter, intensity },
        })}
      />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  strip: { position: 'absolute', ...STRIP_SIZE },
  option: { width: CELL_LENGTH, paddingTop: CELL_LENGTH },
  selectedDot: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 14,
    height: 14,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.primary,
  },
});
