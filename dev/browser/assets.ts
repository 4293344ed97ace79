import { Asset } from 'expo-asset';

/** Returns the absolute URL of a file that `copyVendorFiles.ts` has copied. */
export function getVendorUrl(modulePath: string): string {
  return new URL(`/vendor/${modulePath.split('/').at(-1)}`, window.location.href).href;
}

export function getAssetUrl(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, window.location.href).href;
}

export async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} failed (status ${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}
