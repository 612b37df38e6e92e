import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppState} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {AppThemeProvider} from './context/appTheme';
import {OverlaysProvider} from './context/overlays';
import {ServicesProvider} from './context/services';
import {createI18n} from './i18n/createI18n';
import {AppNavigation} from './navigation/AppNavigation';
import {createServices} from './services/createServices';
import {applyLanguage} from './services/language';
import {
  restoreState,
  syncInBackground,
  syncWhileOpen,
  watchState,
} from './services/lifecycle';
import type {Platform} from './services/platform';
import {selectLanguage} from './store/selectors';

/** The screens and the background check share one set of services. */
export function createApp(platform: Platform) {
  const services = createServices(platform);
  const i18n = createI18n();
  watchState(services, selectLanguage, language =>
    i18n.changeLanguage(language),
  );
  const restoration = restoreState(services);

  /** Resolves to false when the app is restarting to change its direction. */
  async function prepareFirstScreen() {
    await restoration;
    const language =
      services.store.getState().settings.language ?? platform.device.language;
    return !(await applyLanguage(services, language));
  }

  function App() {
    const [isReady, setReady] = useState(false);
    useEffect(() => {
      prepareFirstScreen().then(setReady);
    }, []);
    useEffect(
      () => (isReady ? syncWhileOpen(services, AppState) : undefined),
      [isReady],
    );

    return (
      isReady && (
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ServicesProvider services={services}>
              <I18nextProvider i18n={i18n}>
                <AppThemeProvider>
                  <OverlaysProvider>
                    <AppNavigation />
                  </OverlaysProvider>
                </AppThemeProvider>
              </I18nextProvider>
            </ServicesProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )
    );
  }

  async function runBackgroundSync() {
    await restoration;
    await syncInBackground(services);
  }

  return {App, runBackgroundSync};
}
