import { Paths } from 'expo-file-system';

import type { StoragePath } from '../interfaces';

/**
 * Encodes everything but letters, digits and `-_.()`. On Android, expo-file-system throws for a
 * literal `[` or `|`, and expo-media-library finds no MIME type for a name with a literal `!'*~`.
 */
function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function getRootUri(rootName: string): string {
  // plugins/withoutBackup.js excludes this directory from iCloud backup.
  if (rootName === 'data') return `${Paths.document.uri}data`;
  if (rootName === 'cache') return Paths.cache.uri.replace(/\/$/, '');
  throw new RangeError(`rootName (${rootName}) is neither data nor cache`);
}

export function getFileUri(path: StoragePath): string {
  const [rootName, ...segments] = path.split('/');
  return [getRootUri(rootName), ...segments.map(encodeSegment)].join('/');
}
