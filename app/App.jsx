import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '../context/AppThemeContext';
import { DeviceContext } from '../context/DeviceContext';
import { queryClient } from '../services/queryCache';
import CrashBoundary from './CrashBoundary';
import DialogHost from './DialogHost';
import RootNavigator from './RootNavigator';
import Startup from './Startup';
import ToastHost from './ToastHost';

function renderContent({ hasCrashed }) {
  // PaperProvider's own portal host would render dialogs outside the error boundary.
  return (
    <Startup>
      <DialogHost>
        <RootNavigator opensInitialUrl={!hasCrashed} />
      </DialogHost>
      <ToastHost />
    </Startup>
  );
}

export default function App({ device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <QueryClientProvider client={queryClient}>
              <AppThemeProvider>
                <CrashBoundary>{renderContent}</CrashBoundary>
              </AppThemeProvider>
            </QueryClientProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
