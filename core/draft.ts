import { z } from 'zod';

export const DRAFT_FORMAT_VERSION = 1;

export const draftStateSchema = z.enum(['new', 'processing', 'cutout', 'failed']);

/** Paths are relative to the draft directory, because iOS moves the app container on update. */
export const draftSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  id: z.string(),
  title: z.string(),
  createdAt: z.int(),
  updatedAt: z.int(),
  state: draftStateSchema,
  sourcePath: z.string(),
  sourceWidth: z.int().positive(),
  sourceHeight: z.int().positive(),
  maskPath: z.string().nullable(),
  thumbnailPath: z.string(),
  docJson: z.string(),
  historyCursor: z.int().nonnegative(),
});

export type DraftState = z.infer<typeof draftStateSchema>;
export type Draft = z.infer<typeof draftSchema>;
