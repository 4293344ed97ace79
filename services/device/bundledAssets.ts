import { Asset } from 'expo-asset';

/**
 * Returns a `file:` URI for a Metro asset. A release build makes no request: iOS returns the file
 * in the app bundle, and Android copies the APK resource into the cache directory.
 */
export async function getAssetFileUri(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`localUri is null (assetId ${assetId})`);
  return localUri;
}
