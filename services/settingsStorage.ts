import { parseJson } from '@/core/json';
import { settingsSchema, type Settings } from '@/core/settings';

import type { KeyValueStorage } from './interfaces';

export const SETTINGS_KEY = 'settings';
export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Resolves to the defaults when the stored value is missing or unreadable. */
export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const text = await storage.getItem(SETTINGS_KEY).catch(() => null);
  return parseJson(text ?? '', settingsSchema) ?? DEFAULT_SETTINGS;
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
