import { z } from 'zod';

import type { Services } from '@/services/interfaces';

/** A prompt changes `undetermined` to `granted` and `denied` to `blocked`. */
const permissionSchema = z
  .enum(['granted', 'undetermined', 'denied', 'blocked'])
  .default('granted');

const controlsSchema = z.object({
  pickerPermission: permissionSchema,
  galleryPermission: permissionSchema,
  freeSpaceBytes: z.coerce.number().optional(),
  failWrites: z.stringbool().default(false),
  failPicks: z.stringbool().default(false),
  model: z.enum(['real', 'ellipse', 'empty', 'failing']).default('real'),
  modelDelayMs: z.coerce.number().default(0),
  /** Read at startup only. */
  insetTop: z.coerce.number().optional(),
  insetBottom: z.coerce.number().optional(),
});

/** Simulated conditions of the phone. */
export type PreviewControls = z.infer<typeof controlsSchema>;

/** Calls that have no visible effect in a browser. */
export interface PreviewCounters {
  systemSettingsOpenCount: number;
  inferenceCount: number;
}

export interface Preview {
  controls: PreviewControls;
  counters: PreviewCounters;
}

declare global {
  interface Window {
    cutleaf: Preview & { services: Services };
  }
}

/** The URL's query sets the initial controls. Tests and the console change them in place. */
export function createPreview(query: string): Preview {
  return {
    controls: controlsSchema.parse(Object.fromEntries(new URLSearchParams(query))),
    counters: { systemSettingsOpenCount: 0, inferenceCount: 0 },
  };
}
