import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LicenseId } from '@/features/settings/config/licenses';
import type { PickedPhoto } from '@/services/interfaces';

export type TabParamList = {
  Home: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `pendingPhotos`, the screen imports those instead of opening the system picker. */
  Picker: { mode: 'single' | 'batch'; pendingPhotos?: PickedPhoto[] };
  /** Once the draft is open, the Editor runs `autoRemove` or imports `pendingBackgroundPhoto`. */
  Editor: { draftId: string; autoRemove?: boolean; pendingBackgroundPhoto?: PickedPhoto };
  Export: { draftId: string };
  Batch: undefined;
  /** `discardsBatchOnExit` is set for a batch that exists only to export selected drafts. */
  BatchExport: { discardsBatchOnExit: boolean };
  About: undefined;
  License: { licenseId: LicenseId };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
