import { useMemo, useState, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { MeasuredView } from '@/components/MeasuredView';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';
import { SPACING } from '@/constants/spacing';
import { useServices } from '@/context/ServicesProvider';
import { useSettings } from '@/context/StoresProvider';
import { createExportPlan } from '@/core/export/plan';
import type { CustomExportTarget, ExportPreset, ExportTarget } from '@/core/export/types';
import { useIsTablet } from '@/hooks/useIsTablet';
import { measureComposition } from '@/render/scene/composition';
import type { EditorSession } from '@/services/editor/types';

import { formatPixelSize } from '../formatting';
import { useExportActions } from '../hooks/useExportActions';
import { CustomOptions } from './CustomOptions';
import { ExportPreview } from './ExportPreview';
import { PresetPicker } from './PresetPicker';

export function ExportForm({ session }: { session: EditorSession }): ReactElement {
  const { skia } = useServices();
  const isTablet = useIsTablet();
  const defaultFormat = useSettings((state) => state.defaultFormat);
  const { doc, sourceSize, preview } = useSyncExternalStore(session.subscribe, session.getSnapshot);
  const [customTarget, setCustomTarget] = useState<CustomExportTarget>({
    kind: 'custom',
    format: defaultFormat,
    maxLongEdge: null,
  });
  const [preset, setPreset] = useState<ExportPreset | null>(null);

  const { resources } = preview;
  const { subjectBounds } = preview.images;
  const target = useMemo<ExportTarget>(
    () => (preset === null ? customTarget : { kind: 'preset', preset }),
    [preset, customTarget],
  );
  const plan = useMemo(
    () =>
      createExportPlan(
        measureComposition(skia, resources, doc, { sourceSize, subjectBounds }),
        target,
      ),
    [skia, resources, doc, sourceSize, subjectBounds, target],
  );
  const { runningAction, runAction } = useExportActions(session, target);

  return (
    <>
      <MeasuredView
        testID="preview-container"
        style={[styles.preview, isTablet && styles.tabletPreview]}
      >
        {(size) => <ExportPreview session={session} doc={plan.doc} maxSize={size} />}
      </MeasuredView>
      <View accessible accessibilityLiveRegion="polite" style={styles.summary}>
        <AppText variant="caption" align="center">
          {`${plan.format.toUpperCase()} · ${formatPixelSize(plan.size)}`}
        </AppText>
        {preset !== null && plan.size.width < preset.size.width && (
          <AppText variant="small" color="textSecondary" align="center">
            {`Smaller than ${formatPixelSize(preset.size)}: photos are never enlarged.`}
          </AppText>
        )}
      </View>
      <ScrollView contentContainerStyle={styles.optionsContent}>
        <PresetPicker
          selectedPresetId={preset?.id ?? null}
          onSelect={setPreset}
          customCategory={{
            label: 'As edited',
            content: (
              <CustomOptions
                doc={doc}
                sourceSize={sourceSize}
                target={customTarget}
                onChange={setCustomTarget}
              />
            ),
            onOpen: () => setPreset(null),
          }}
        />
      </ScrollView>
      <Footer style={styles.actions}>
        <Button
          label="Share"
          icon="share-2"
          variant="outline"
          isBusy={runningAction === 'share'}
          isDisabled={runningAction !== null}
          onPress={() => runAction('share')}
          style={styles.action}
        />
        <Button
          label="Save"
          icon="download"
          isBusy={runningAction === 'save'}
          isDisabled={runningAction !== null}
          onPress={() => runAction('save')}
          style={styles.action}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: '26%',
    alignItems: 'center',
    justifyContent: 'center',
    margin: SPACING.md,
    marginBottom: SPACING.sm,
  },
  tabletPreview: { height: '42%' },
  summary: { minHeight: 36, paddingHorizontal: SPACING.md },
  optionsContent: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SPACING.md,
    paddingTop: 0,
  },
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
