import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/overlays/DialogProvider';
import { LayerStackProvider } from '@/components/overlays/LayerStack';
import { ToastProvider } from '@/components/overlays/ToastProvider';
import { DatabaseProvider } from '@/features/recovery/components/DatabaseProvider';
import { ErrorBoundary } from '@/features/recovery/components/ErrorBoundary';
import { LocalizationProvider } from '@/i18n/LocalizationProvider';
import { AppNavigation } from '@/navigation/AppNavigation';
import { createQueryClient } from '@/queries/queryClient';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores, StoresContext } from '@/stores/stores';
import { AppTheme } from '@/themes/AppTheme';
import { FONT_ASSETS } from '@/themes/fonts';

function StateProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [stores] = useState(() => createStores(services.keyValueStorage));
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

function InterfaceProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <LocalizationProvider>
            <AppTheme>
              <LayerStackProvider>
                <ToastProvider>
                  <ErrorBoundary>
                    <DialogProvider>{children}</DialogProvider>
                  </ErrorBoundary>
                </ToastProvider>
              </LayerStackProvider>
            </AppTheme>
          </LocalizationProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <StateProviders services={services}>
      <InterfaceProviders>
        <DatabaseProvider>
          <AppNavigation />
        </DatabaseProvider>
      </InterfaceProviders>
    </StateProviders>
  );
}
