import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { editDocSchema, type EditDoc } from '../editDoc';

/** The top-level doc fields that one edit changed. Undo assigns `before`; redo assigns `after`. */
const docPatchSchema = z.object({
  before: editDocSchema.partial(),
  after: editDocSchema.partial(),
});

export type DocPatch = z.infer<typeof docPatchSchema>;

function pickFields(doc: EditDoc, keys: readonly (keyof EditDoc)[]): Partial<EditDoc> {
  return Object.fromEntries(keys.map((key) => [key, doc[key]]));
}

/**
 * Returns null when the docs are equal. Throws when a changed field violates the schema, because
 * storing it would make the draft unreadable.
 */
export function createDocPatch(previousDoc: EditDoc, doc: EditDoc): DocPatch | null {
  const changedKeys = editDocSchema
    .keyof()
    .options.filter((key) => !isEqual(previousDoc[key], doc[key]));
  if (changedKeys.length === 0) return null;
  return docPatchSchema.parse({
    before: pickFields(previousDoc, changedKeys),
    after: pickFields(doc, changedKeys),
  });
}

export function parseDocPatch(json: string): DocPatch {
  return docPatchSchema.parse(JSON.parse(json));
}
