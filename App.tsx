import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppFrame } from './src/components/AppFrame';
import { ModeratorPanelHost } from './src/components/moderator/ModeratorPanelHost';
import { DoubleTapProvider } from './src/contexts/DoubleTapContext';
import { PaletteProvider } from './src/contexts/PaletteContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { createI18n } from './src/localization/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createAppServices } from './src/services/createAppServices';
import type { DeviceServices } from './src/services/DeviceServices';
import { createAppStore } from './src/store/createAppStore';

/**
 * Returns the root component. The store and the services live outside it, so a broadcast survives
 * when Android recreates the activity.
 */
export function createApp(device: DeviceServices): ComponentType {
  const i18n = createI18n();
  const services = createAppServices(device);
  const store = createAppStore(services, i18n.t);
  const { PickerHost } = device.screenCapture;

  return function App(): ReactNode {
    return (
      <StoreProvider store={store}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppContent />
                  <PickerHost />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </ServicesContext>
      </StoreProvider>
    );
  };
}

function AppContent(): ReactNode {
  return (
    <PaletteProvider>
      <DoubleTapProvider>
        <AppFrame>
          <ModeratorPanelHost>
            <AppNavigator />
          </ModeratorPanelHost>
        </AppFrame>
      </DoubleTapProvider>
    </PaletteProvider>
  );
}
