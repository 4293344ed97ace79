import { z } from 'zod';

export const imageFormatSchema = z.enum(['png', 'jpeg']);

/** Each missing or invalid field falls back to its default. */
export const settingsSchema = z.object({
  defaultFormat: imageFormatSchema.catch('png'),
  autoRemove: z.boolean().catch(false),
});

export type ImageFormat = z.infer<typeof imageFormatSchema>;
export type Settings = z.infer<typeof settingsSchema>;
