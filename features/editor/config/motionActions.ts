import type { Point } from '@/core/geometry/types';

/** A screen reader action that replaces a drag, pinch or rotation. */
export interface MotionAction {
  name: string;
  label: string;
  /** Along the screen's axes, as a fraction of the output's size. */
  offset: Point;
  scale: number;
  /** Clockwise degrees on screen. */
  rotation: number;
}

const NO_MOTION = { offset: { x: 0, y: 0 }, scale: 1, rotation: 0 };
const OFFSET_STEP = 0.05;
const SCALE_STEP = 1.15;
const ROTATION_STEP = 15;

export const MOTION_ACTIONS: readonly MotionAction[] = [
  { ...NO_MOTION, name: 'moveLeft', label: 'Move left', offset: { x: -OFFSET_STEP, y: 0 } },
  { ...NO_MOTION, name: 'moveRight', label: 'Move right', offset: { x: OFFSET_STEP, y: 0 } },
  { ...NO_MOTION, name: 'moveUp', label: 'Move up', offset: { x: 0, y: -OFFSET_STEP } },
  { ...NO_MOTION, name: 'moveDown', label: 'Move down', offset: { x: 0, y: OFFSET_STEP } },
  { ...NO_MOTION, name: 'scaleUp', label: 'Make bigger', scale: SCALE_STEP },
  { ...NO_MOTION, name: 'scaleDown', label: 'Make smaller', scale: 1 / SCALE_STEP },
  { ...NO_MOTION, name: 'rotateLeft', label: 'Turn left', rotation: -ROTATION_STEP },
  { ...NO_MOTION, name: 'rotateRight', label: 'Turn right', rotation: ROTATION_STEP },
];
