import type { PermissionGate } from './interfaces';

/** Resolves to whether access is granted, prompting only while the system still allows it. */
export async function ensurePermission(gate: PermissionGate): Promise<boolean> {
  const permission = await gate.getPermission();
  if (permission.isGranted || !permission.canAskAgain) return permission.isGranted;
  return (await gate.requestPermission()).isGranted;
}
