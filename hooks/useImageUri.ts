import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { StoragePath } from '@/services/interfaces';

/** Keeps the previous URI until the next one resolves. Null when the file is missing. */
export function useImageUri(path: StoragePath): string | null {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isStale = false;
    void files
      .getImageUri(path)
      .catch(() => null)
      .then((resolvedUri) => {
        if (!isStale) setUri(resolvedUri);
      });
    return () => {
      isStale = true;
    };
  }, [files, path]);

  return uri;
}
