import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/context/OverlayProvider';
import { ServicesProvider } from '@/context/ServicesProvider';
import { StoresProvider, useDrafts, useSettings } from '@/context/StoresProvider';
import { BatchProvider } from '@/features/batch/components/BatchProvider';
import { SCENE_CATALOG } from '@/features/editor/config/sceneCatalog';
import { useInterfaceFonts } from '@/hooks/useInterfaceFonts';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createAppServices } from '@/services/appServices';
import type { Services } from '@/services/interfaces';
import { createModelSegmenter } from '@/services/segmentation/modelSegmenter';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and settings are loaded. Drafts load in parallel. */
function AppContent(): ReactElement | null {
  const areFontsReady = useInterfaceFonts();
  const areSettingsLoaded = useSettings((settings) => settings.isLoaded);
  const loadSettings = useSettings((settings) => settings.loadSettings);
  const loadDrafts = useDrafts((drafts) => drafts.loadDrafts);

  useEffect(() => {
    void loadSettings();
    void loadDrafts();
  }, [loadSettings, loadDrafts]);

  return areFontsReady && areSettingsLoaded ? <RootNavigator onReady={SplashScreen.hide} /> : null;
}

export function App({ services }: { services: Services }): ReactElement {
  const [appServices] = useState(() =>
    createAppServices(services, createModelSegmenter(services), SCENE_CATALOG),
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ServicesProvider services={appServices}>
          <StoresProvider>
            <BatchProvider>
              <OverlayProvider>
                <AppContent />
              </OverlayProvider>
            </BatchProvider>
          </StoresProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
