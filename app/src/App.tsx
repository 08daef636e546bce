import { onlineManager } from '@tanstack/react-query';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupFailure } from './components/StartupFailure';
import { ServicesContext, type Services } from './config/services';
import { subscribeToConnectivity } from './platform/connectivity';
import { createStyles } from './theme';
import { UserScope } from './UserScope';
import { ViewerHost } from './viewer/ViewerHost';

onlineManager.setEventListener(subscribeToConnectivity);

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return <StartupFailure message="Tactus ran into a problem and had to stop." onRetry={resetErrorBoundary} />;
}

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={useStyles().root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary FallbackComponent={CrashFallback}>
            <UserScope />
          </ErrorBoundary>
        </SafeAreaProvider>
        <ViewerHost />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const useStyles = createStyles((palette) => ({
  root: { flex: 1, backgroundColor: palette.page },
}));
