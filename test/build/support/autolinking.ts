import { runExpoCommand } from './expoCli';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<string, Record<string, string>> }>;
}

interface ExpoModulesConfig {
  modules: { projects: { sourceDir: string }[] }[];
  configuration: { buildFromSource: string[] };
}

async function runAutolinking(command: string, platform: string) {
  const commandArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpoCommand('expo-modules-autolinking', commandArguments));
}

export function resolveReactNativeModules(platform: string): Promise<ReactNativeConfig> {
  return runAutolinking('react-native-config', platform);
}

export function resolveExpoModules(platform: string): Promise<ExpoModulesConfig> {
  return runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
}

export async function listLinkedAndroidDirectories() {
  const { modules } = await resolveExpoModules('android');
  const { dependencies } = await resolveReactNativeModules('android');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}
