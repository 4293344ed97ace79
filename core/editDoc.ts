import { z } from 'zod';

import { IDENTITY_ORIENTATION } from './geometry/orientation';

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);
const percentSchema = z.int().min(0).max(100);
const signedPercentSchema = z.int().min(-100).max(100);

/** Clockwise `rotation` first, then the flips along the output's axes. */
const orientationSchema = z.object({
  rotation: z.literal([0, 90, 180, 270]),
  flipH: z.boolean(),
  flipV: z.boolean(),
});

/** Fields of the other kinds keep their values when `kind` changes. */
const backgroundSchema = z.object({
  kind: z.enum(['none', 'color', 'gradient', 'image', 'blur']),
  color: hexColorSchema.nullable(),
  gradientStops: z.tuple([hexColorSchema, hexColorSchema]).nullable(),
  /** Degrees in scene space: 0 runs left to right, 90 top to bottom. */
  gradientAngle: z.int().min(0).max(359),
  /** Relative to the draft directory. */
  imagePath: z.string().nullable(),
  /** `x` and `y` offset the image's center in crop sizes. At `scale` 1 it just covers the crop. */
  imageTransform: z.object({ x: z.number(), y: z.number(), scale: z.number().positive() }),
  /** The doc's orientation when the image was picked. In that orientation it is unrotated. */
  imageOrientation: orientationSchema,
  blurStrength: percentSchema,
});

/** Normalized to the source. `ratio` is the selected preset; a rotation swaps its two sides. */
const cropSpecSchema = z.object({
  ratio: z.enum(['free', '1:1', '4:5', '9:16', '16:9', '3:4']),
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

const adjustSchema = z.object({
  brightness: signedPercentSchema,
  contrast: signedPercentSchema,
  saturation: signedPercentSchema,
  warmth: signedPercentSchema,
  sharpness: signedPercentSchema,
});

const filterRefSchema = z.object({ presetId: z.string(), intensity: percentSchema });

/** `x` and `y` are the center, normalized to the source. `rotation` is in clockwise degrees. */
const transformSchema = z.object({
  x: z.number(),
  y: z.number(),
  scale: z.number().positive(),
  rotation: z.number(),
});

const layerSchema = transformSchema.extend({
  id: z.string(),
  type: z.enum(['text', 'sticker']),
  z: z.int(),
  text: z.string().nullable(),
  fontId: z.string().nullable(),
  color: hexColorSchema.nullable(),
  align: z.enum(['left', 'center', 'right']).nullable(),
  stickerId: z.string().nullable(),
  /** True for captions and for stickers with lettering, which a flip moves without mirroring. */
  hasLettering: z.boolean(),
  /** Cancels the mirroring that the doc had when a sticker without lettering was added. */
  isMirrored: z.boolean(),
  outlineColor: hexColorSchema.nullable(),
  plateColor: hexColorSchema.nullable(),
  isBehindSubject: z.boolean(),
});

const shadowSchema = z.object({
  kind: z.enum(['none', 'drop', 'ground']),
  strength: percentSchema,
  softness: percentSchema,
});

const outlineSchema = z.object({
  isEnabled: z.boolean(),
  color: hexColorSchema,
  width: percentSchema,
});

const edgeSchema = z.object({ erosion: percentSchema, feather: percentSchema });

export const editDocSchema = orientationSchema.extend({
  background: backgroundSchema,
  crop: cropSpecSchema.nullable(),
  adjust: adjustSchema,
  filter: filterRefSchema.nullable(),
  layers: z.array(layerSchema),
  /** Positions the center of the source, and with it the cutout, in the scene. */
  subjectTransform: transformSchema,
  shadow: shadowSchema,
  outline: outlineSchema,
  edge: edgeSchema,
});

export type Orientation = z.infer<typeof orientationSchema>;
export type Background = z.infer<typeof backgroundSchema>;
export type CropSpec = z.infer<typeof cropSpecSchema>;
export type CropRatio = CropSpec['ratio'];
export type Adjust = z.infer<typeof adjustSchema>;
export type Transform = z.infer<typeof transformSchema>;
export type Layer = z.infer<typeof layerSchema>;
export type Shadow = z.infer<typeof shadowSchema>;
export type Outline = z.infer<typeof outlineSchema>;
export type Edge = z.infer<typeof edgeSchema>;
export type EditDoc = z.infer<typeof editDocSchema>;
export type DocUpdate = (doc: EditDoc) => EditDoc;

export const DEFAULT_DOC: EditDoc = {
  background: {
    kind: 'none',
    color: null,
    gradientStops: null,
    gradientAngle: 0,
    imagePath: null,
    imageTransform: { x: 0, y: 0, scale: 1 },
    imageOrientation: IDENTITY_ORIENTATION,
    blurStrength: 50,
  },
  crop: null,
  rotation: 0,
  flipH: false,
  flipV: false,
  adjust: { brightness: 0, contrast: 0, saturation: 0, warmth: 0, sharpness: 0 },
  filter: null,
  layers: [],
  subjectTransform: { x: 0.5, y: 0.5, scale: 1, rotation: 0 },
  shadow: { kind: 'none', strength: 50, softness: 50 },
  outline: { isEnabled: false, color: '#FFFFFF', width: 40 },
  edge: { erosion: 0, feather: 0 },
};

export function updateBackground(doc: EditDoc, changes: Partial<Background>): EditDoc {
  return { ...doc, background: { ...doc.background, ...changes } };
}

export function getVisibleBackgroundPath({ background }: EditDoc): string | null {
  return background.kind === 'image' ? background.imagePath : null;
}
