import { onlineManager } from '@tanstack/react-query';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupFailure } from './components/StartupFailure';
import { ServicesContext, type Services } from './config/services';
import { subscribeToConnectivity } from './platform/connectivity';
import { createStyles, IsDarkContext } from './theme';
import { UserScope } from './UserScope';
import { ViewerHost } from './viewer/ViewerHost';

onlineManager.setEventListener(subscribeToConnectivity);

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return <StartupFailure message="Tactus ran into a problem and had to stop." onRetry={resetErrorBoundary} />;
}

function AppRoot() {
  return (
    <GestureHandlerRootView style={useStyles().root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={CrashFallback}>
          <UserScope />
        </ErrorBoundary>
      </SafeAreaProvider>
      <ViewerHost />
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <AppRoot />
      </IsDarkContext>
    </ServicesContext>
  );
}

const useStyles = createStyles((palette) => ({
  root: { flex: 1, backgroundColor: palette.page },
}));
