import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { EditDoc, Layer } from '@/core/editDoc';
import { invertMatrix, transformPoint, transformVector } from '@/core/geometry/matrix';
import { getOrientationMatrix, isMirrored } from '@/core/geometry/orientation';
import { addPoints, denormalizePoint } from '@/core/geometry/point';
import { createCenteredRect, moveRectInside } from '@/core/geometry/rect';
import { getOutputSize } from '@/core/geometry/scene';
import { getSceneToScreenMatrix, type CanvasView } from '@/core/geometry/viewport';
import { applyMotion, getTargetCenter } from '@/core/interaction/motion';
import type { InteractionContext, MotionTarget } from '@/core/interaction/types';

import { MOTION_ACTIONS, type MotionAction } from '../../config/motionActions';
import { SCENE_CATALOG } from '../../config/sceneCatalog';
import { useCaptionEditor } from '../../hooks/useCaptionEditor';
import { useEditor } from '../EditorProvider';

const TARGET_SIZE = { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET };
const TARGET_LABELS = {
  subject: 'Cutout',
  backgroundImage: 'Background image',
  crop: 'Crop frame',
};

interface AccessibleTargetsProps {
  view: CanvasView;
  context: InteractionContext;
}

interface AccessibleTargetProps extends AccessibleTargetsProps {
  target: MotionTarget;
  label: string;
  isSelected: boolean;
  onActivate?(): void;
}

function applyMotionAction(
  doc: EditDoc,
  target: MotionTarget,
  action: MotionAction,
  context: InteractionContext,
): EditDoc {
  const outputOffset = denormalizePoint(action.offset, getOutputSize(doc, context.sourceSize));
  const start = getTargetCenter(doc, target, context);
  const end = addPoints(
    start,
    transformVector(invertMatrix(getOrientationMatrix(doc)), outputOffset),
  );
  const rotation = isMirrored(doc) ? -action.rotation : action.rotation;
  return applyMotion(doc, target, { start, end, scale: action.scale, rotation }, context);
}

function AccessibleTarget({
  view,
  context,
  target,
  label,
  isSelected,
  onActivate,
}: AccessibleTargetProps): ReactElement {
  const { session, liveDoc } = useEditor();
  const canRotate = target.kind === 'layer' || target.kind === 'subject';
  const actions = MOTION_ACTIONS.filter((action) => canRotate || action.rotation === 0);
  const center = transformPoint(
    getSceneToScreenMatrix(view),
    getTargetCenter(view.doc, target, context),
  );
  const rect = moveRectInside(createCenteredRect(center, TARGET_SIZE), view.canvasSize);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action === undefined) return onActivate?.();
    // A crop stays uncommitted until Apply.
    if (target.kind === 'crop')
      liveDoc.set(applyMotionAction(liveDoc.get(), target, action, context));
    else session.updateDoc((doc) => applyMotionAction(doc, target, action, context));
    AccessibilityInfo.announceForAccessibility(action.label);
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      aria-selected={isSelected}
      accessibilityActions={[
        { name: 'activate' },
        ...actions.map((action) => ({ name: action.name, label: action.label })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onAccessibilityTap={onActivate}
      style={[styles.target, { left: rect.x, top: rect.y }]}
    />
  );
}

function getLayerLabel(layer: Layer): string {
  if (layer.type === 'text') return `Text: ${layer.text}`;
  return `Sticker: ${SCENE_CATALOG.stickers.find(({ id }) => id === layer.stickerId)?.label}`;
}

/** Invisible elements through which VoiceOver and TalkBack move what gestures move. */
export function AccessibleTargets(props: AccessibleTargetsProps): ReactElement | null {
  const { mode, selectedLayerId } = props.context;
  const { store } = useEditor();
  const editCaption = useCaptionEditor();

  function activateLayer(layer: Layer): void {
    if (layer.type === 'text' && layer.id === selectedLayerId) void editCaption(layer);
    else store.getState().selectLayer(layer.id);
  }

  if (mode === 'brush') return null;
  if (mode !== 'layers') {
    return (
      <AccessibleTarget {...props} target={{ kind: mode }} label={TARGET_LABELS[mode]} isSelected />
    );
  }
  return (
    <>
      {props.view.doc.layers.map((layer) => (
        <AccessibleTarget
          {...props}
          key={layer.id}
          target={{ kind: 'layer', layerId: layer.id }}
          label={getLayerLabel(layer)}
          isSelected={layer.id === selectedLayerId}
          onActivate={() => activateLayer(layer)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', ...TARGET_SIZE },
});
