import { z } from 'zod';

export const DRAFT_FORMAT_VERSION = 1;

export const draftStateSchema = z.enum(['new', 'processing', 'cutout', 'failed']);

/** `processing` exists only in memory, so no crash can leave a draft in it. */
export const storedStateSchema = draftStateSchema.exclude(['processing']);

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
  /** The file of the last applied `mask` entry. Later strokes are painted over it. */
  maskPath: z.string().nullable(),
  thumbnailPath: z.string(),
  docJson: z.string(),
  /** The number of applied history entries. */
  historyCursor: z.int().nonnegative(),
  /** The last entry of the history, redo entries included. Selects one branch of the log. */
  historyHeadId: z.string().nullable(),
  /** Every file that the history names, so orphaned files are found without reading the log. */
  historyFilePaths: z.array(z.string()),
});

export type DraftState = z.infer<typeof draftStateSchema>;
export type StoredState = z.infer<typeof storedStateSchema>;
export type Draft = z.infer<typeof draftSchema>;
