export function createBlob(content: string | Uint8Array): Blob {
  return new Blob([content as BlobPart]);
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
