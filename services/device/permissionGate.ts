import type { PermissionResponse } from 'expo';

import type { PermissionGate, PermissionState } from '../interfaces';

function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionState {
  return { isGranted: granted, canAskAgain };
}

export function createPermissionGate(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): PermissionGate {
  return {
    getPermission: async () => convertPermission(await getPermission()),
    requestPermission: async () => convertPermission(await requestPermission()),
  };
}
