import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import AppThemeProvider from './AppThemeProvider';
import AudioProvider from './AudioProvider';
import ModalBackgroundProvider from './ModalBackgroundProvider';
import ServicesProvider from './ServicesProvider';
import SessionProvider from './SessionProvider';
import SnackbarProvider from './SnackbarProvider';
import StudentDataProvider from './StudentDataProvider';

export default function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <SessionProvider>
              <AppThemeProvider>
                <SnackbarProvider>
                  <StudentDataProvider>
                    <AudioProvider>
                      <ModalBackgroundProvider>{children}</ModalBackgroundProvider>
                    </AudioProvider>
                  </StudentDataProvider>
                </SnackbarProvider>
              </AppThemeProvider>
            </SessionProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
