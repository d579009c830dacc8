import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {AppState, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppErrorBoundary} from './src/components/AppErrorBoundary';
import {QueryProvider} from './src/components/QueryProvider';
import {ToastProvider} from './src/components/ui';
import {PlatformContext, useIsOnline} from './src/hooks/usePlatform';
import {SessionContext} from './src/hooks/useSession';
import {i18n} from './src/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {PlatformServices} from './src/platform/services';
import {createSession} from './src/services/session/createSession';
import {paperTheme} from './src/theme/libraryThemes';

/** Makes react-query pause while offline, and refetch on reconnecting and on return from the background. */
function QueryTriggers(): null {
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
  return null;
}

export default function App({platform}: {platform: PlatformServices}): React.JSX.Element {
  const [session] = useState(() => createSession(platform));
  const language = useStore(session.store, state => state.language);

  useEffect(() => session.startSession(), [session]);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <PlatformContext value={platform}>
      <SessionContext value={session}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <PaperProvider theme={paperTheme}>
                  <StatusBar barStyle="dark-content" />
                  <QueryTriggers />
                  <QueryProvider>
                    <ToastProvider>
                      <AppErrorBoundary crashReporter={platform.crashReporter}>
                        <RootNavigator />
                      </AppErrorBoundary>
                    </ToastProvider>
                  </QueryProvider>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </SessionContext>
    </PlatformContext>
  );
}
