import type { StoragePath } from '@/services/interfaces';

const ROOT_NAMES = ['data', 'cache'];

/** Throws for a path that the device's file storage could not resolve. */
export function splitStoragePath(path: StoragePath): string[] {
  const segments = path.split('/').filter((segment) => segment !== '');
  if (!ROOT_NAMES.includes(segments[0]) || segments.includes('..')) {
    throw new Error(`path (${path}) is not under data/ or cache/`);
  }
  return segments;
}
