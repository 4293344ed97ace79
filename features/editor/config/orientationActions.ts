import type { IconName } from '@/components/Icon';
import type { DocUpdate } from '@/core/editDoc';
import { rotateOutput } from '@/core/geometry/orientation';

export interface OrientationAction {
  label: string;
  icon: IconName;
  /** Clockwise degrees. Feather has no flip icon, so its diagonal arrows are rotated. */
  iconRotation: number;
  update: DocUpdate;
}

export const ORIENTATION_ACTIONS: readonly OrientationAction[] = [
  {
    label: 'Rotate left',
    icon: 'rotate-ccw',
    iconRotation: 0,
    update: (doc) => rotateOutput(doc, -90),
  },
  {
    label: 'Rotate right',
    icon: 'rotate-cw',
    iconRotation: 0,
    update: (doc) => rotateOutput(doc, 90),
  },
  {
    label: 'Flip horizontal',
    icon: 'maximize-2',
    iconRotation: 45,
    update: (doc) => ({ ...doc, flipH: !doc.flipH }),
  },
  {
    label: 'Flip vertical',
    icon: 'maximize-2',
    iconRotation: -45,
    update: (doc) => ({ ...doc, flipV: !doc.flipV }),
  },
];
