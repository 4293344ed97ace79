import { z } from 'zod';

import { storedStateSchema } from '../draft';
import { strokeSchema, type Stroke, type StrokeMode } from '../stroke';

/** Stroke points are stored to a hundredth of a source pixel, which halves the size of the log. */
const COORDINATE_STEPS_PER_PIXEL = 100;

const entryHeaderSchema = z.object({
  draftId: z.string(),
  /** One-based position in the history. Entries of discarded branches repeat it. */
  seq: z.int().positive(),
  id: z.string(),
  parentId: z.string().nullable(),
  previousState: storedStateSchema,
});

const docEntrySchema = entryHeaderSchema.extend({
  kind: z.literal('doc'),
  docPatch: z.string(),
  strokeJson: z.null(),
  /** The background image that the patch assigns. */
  filePath: z.string().nullable(),
});

const strokeEntrySchema = entryHeaderSchema.extend({
  kind: z.literal('stroke'),
  docPatch: z.null(),
  strokeJson: z.string(),
  /** The snapshot of the mask after this stroke. It is a cache, so the file may be missing. */
  filePath: z.string().nullable(),
});

const maskEntrySchema = entryHeaderSchema.extend({
  kind: z.literal('mask'),
  docPatch: z.null(),
  strokeJson: z.null(),
  /** The immutable mask that replaces the previous one. */
  filePath: z.string(),
});

export const historyEntrySchema = z.discriminatedUnion('kind', [
  docEntrySchema,
  strokeEntrySchema,
  maskEntrySchema,
]);

const strokeModeSchema = strokeSchema.pick({ mode: true });

export type EntryHeader = z.infer<typeof entryHeaderSchema>;
export type StrokeEntry = z.infer<typeof strokeEntrySchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
/** An entry that changes the mask. */
export type MaskEdit = Exclude<HistoryEntry, { kind: 'doc' }>;

function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * COORDINATE_STEPS_PER_PIXEL) / COORDINATE_STEPS_PER_PIXEL;
}

/** Throws when `stroke` violates the schema, because it could not be replayed. */
export function serializeStroke(stroke: Stroke): string {
  const points = stroke.points.map((point) => point.map(roundCoordinate));
  return JSON.stringify(strokeSchema.parse({ ...stroke, points }));
}

export function parseStroke(entry: StrokeEntry): Stroke {
  return strokeSchema.parse(JSON.parse(entry.strokeJson));
}

/** Cheaper than `parseStroke`, which validates every point. */
export function parseStrokeMode(entry: StrokeEntry): StrokeMode {
  return strokeModeSchema.parse(JSON.parse(entry.strokeJson)).mode;
}
