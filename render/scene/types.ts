import type { SkImage, SkRuntimeEffect, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import type { SceneCatalog } from '@/core/catalog';
import type { EditDoc } from '@/core/editDoc';
import type { Rect, Size } from '@/core/geometry/types';
import type { SubjectBounds } from '@/core/mask/types';
import type { Stroke } from '@/core/stroke';

import type { SubjectImages } from '../cutout/types';

/** Loaded once and shared by every draft. */
export interface SceneResources {
  catalog: SceneCatalog;
  /** Holds each caption font under its `fontId` as the family name. */
  fontProvider: SkTypefaceFontProvider;
  shaders: Record<'sharpness' | 'edge' | 'outline' | 'distanceField', SkRuntimeEffect>;
}

export interface EffectRequirements {
  needsDistanceField: boolean;
  needsInpaintedBackground: boolean;
}

/** Small images derived from the cutout once per mask change, and only when the doc needs them. */
export interface EffectImages {
  /** Distance from the subject inside `sourceRect`, which outlines are drawn from. */
  distanceField: { image: SkImage; sourceRect: Rect } | null;
  /** The whole source with the subject replaced by its surroundings, for the blur background. */
  inpaintedBackground: SkImage | null;
}

/** The pixels of one draft. No gesture frame changes them. */
export interface SceneImages {
  sourceSize: Size;
  /** Covers the whole source. */
  subject: SubjectImages;
  /** Replaces `subject` inside its `sourceRect` while the canvas is zoomed in. */
  subjectDetail: SubjectImages | null;
  subjectBounds: SubjectBounds;
  effects: EffectImages;
  backgroundImage: SkImage | null;
  /** Strokes that the cutout images do not include yet, oldest first. Drawn as an overlay. */
  pendingStrokes: readonly Stroke[];
}

export interface Scene {
  doc: EditDoc;
  images: SceneImages;
  resources: SceneResources;
}
