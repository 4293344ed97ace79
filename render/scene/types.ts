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
  sharpnessShader: SkRuntimeEffect;
  downscaleShader: SkRuntimeEffect;
}

export interface EffectRequirements {
  needsDistanceField: boolean;
  needsInpaintedBackground: boolean;
}

/** Alpha falls linearly from 1 on the subject to 0 at `range` source pixels away from it. */
export interface DistanceField {
  image: SkImage;
  sourceRect: Rect;
  range: number;
}

/** Small images derived from the cutout once per mask change, and only when the doc needs them. */
export interface EffectImages {
  requirements: EffectRequirements;
  /** Outlines of every width are drawn from it. */
  distanceField: DistanceField | null;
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

export interface SceneOptions {
  /** Physical pixels per output pixel, which sets the width of antialiased edges. */
  pixelScale: number;
  /** False on the editor canvas, where a native view under the canvas draws the gradient. */
  includesGradient: boolean;
  /** `exact` downscales the subject without moiré, at up to 16 samples per pixel. */
  sampling: 'mipmapped' | 'exact';
}
