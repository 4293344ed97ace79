import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';
import { AboutScreen } from '@/screens/AboutScreen';
import { BatchExportScreen } from '@/screens/BatchExportScreen';
import { BatchScreen } from '@/screens/BatchScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { LicenseScreen } from '@/screens/LicenseScreen';
import { PickerScreen } from '@/screens/PickerScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';

import { TabBar } from './TabBar';
import type { RootStackParamList, TabParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator({ onReady }: { onReady(): void }): ReactElement {
  return (
    <NavigationContainer theme={THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* The system picker has its own transition, and opens as soon as this screen mounts. */}
        <Stack.Screen name="Picker" component={PickerScreen} options={{ animation: 'none' }} />
        {/* iOS 26 swipes back from anywhere on the screen, so a brush stroke would leave it. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="BatchExport" component={BatchExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
