import { z } from 'zod';

export const MIN_BRUSH_SIZE = 5;
export const MAX_BRUSH_SIZE = 200;

export const strokeSchema = z.object({
  mode: z.enum(['erase', 'restore']),
  /** Brush diameter in source pixels, so replay is independent of the viewport. */
  size: z.number().min(MIN_BRUSH_SIZE).max(MAX_BRUSH_SIZE),
  softness: z.number().min(0).max(100),
  /** `[x, y]` in source pixels. A point may lie outside the source; a single point is a dot. */
  points: z.array(z.tuple([z.number(), z.number()])).min(1),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type StrokeMode = Stroke['mode'];
