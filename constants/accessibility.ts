import { Platform, type AccessibilityRole } from 'react-native';

/** React Native maps the `tab` role to no VoiceOver trait. */
export const TAB_ROLE = Platform.select<AccessibilityRole>({ ios: 'button', default: 'tab' });
