import './global.css';

import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppEffects } from '@/components/AppEffects';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { StoreProvider } from '@/contexts/StoreContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme/fontAssets';

export function App({ services }: { services: Services }) {
  // After a font error the app continues with the system fonts.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsSettled = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider>{areFontsSettled && <LoadedApp />}</StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp() {
  return (
    <ThemeProvider>
      <ToastProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <ToastHost />
        <AppEffects />
      </ToastProvider>
    </ThemeProvider>
  );
}

// AppEffects hides the splash screen once the fonts and the stored records are loaded.
void preventAutoHideAsync();
