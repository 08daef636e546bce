import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { AccountGate } from '../account/AccountGate';
import { restoreFocus, trackFocus } from '../platform/focus';
import { AccountScreen } from '../screens/AccountScreen';
import { AddMusicScreen } from '../screens/AddMusicScreen';
import { ClassDetailScreen } from '../screens/ClassDetailScreen';
import { ClassSettingsScreen } from '../screens/ClassSettingsScreen';
import { ClassesScreen } from '../screens/ClassesScreen';
import { CreateClassScreen } from '../screens/CreateClassScreen';
import { JoinClassScreen } from '../screens/JoinClassScreen';
import { LiveConsoleScreen } from '../screens/LiveConsoleScreen';
import { LiveReaderScreen } from '../screens/LiveReaderScreen';
import { PartSetupScreen } from '../screens/PartSetupScreen';
import { PickInstrumentScreen } from '../screens/PickInstrumentScreen';
import { PracticeScreen } from '../screens/PracticeScreen';
import { PracticeReaderScreen } from '../screens/PracticeReaderScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RoadmapScreen } from '../screens/RoadmapScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { useIsDark } from '../theme';
import { SIGNED_IN_LINKING_CONFIG, SIGNED_OUT_LINKING_CONFIG, type RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }) {
  useEffect(() => trackFocus(), []);
  return (
    <NavigationContainer
      theme={useIsDark() ? DarkTheme : DefaultTheme}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · Tactus` : 'Tactus') }}
      onStateChange={restoreFocus}
      // Unlike the default, `getLinkingURL` also returns a link that arrived while signed out.
      linking={{
        // The operating system passes on only the HTTPS links that `withInvitationLinks` registers.
        prefixes: [createURL('/'), 'https://*'],
        config: isSignedIn ? SIGNED_IN_LINKING_CONFIG : SIGNED_OUT_LINKING_CONFIG,
        getInitialURL: getLinkingURL,
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={isSignedIn ? ({ children }) => <AccountGate>{children}</AccountGate> : undefined}
      >
        {isSignedIn ? (
          <>
            <Stack.Group screenOptions={{ animation: 'none' }}>
              <Stack.Screen name="Classes" component={ClassesScreen} options={{ title: 'Classes' }} />
              <Stack.Screen name="Practice" component={PracticeScreen} options={{ title: 'Practice' }} />
              <Stack.Screen name="Account" component={AccountScreen} options={{ title: 'Account' }} />
            </Stack.Group>
            <Stack.Screen
              name="CreateClass"
              component={CreateClassScreen}
              options={{ title: 'Create Class' }}
            />
            <Stack.Screen name="JoinClass" component={JoinClassScreen} options={{ title: 'Join Class' }} />
            <Stack.Screen name="ClassDetail" component={ClassDetailScreen} options={{ title: 'Class' }} />
            <Stack.Screen
              name="ClassSettings"
              component={ClassSettingsScreen}
              options={{ title: 'Class settings' }}
            />
            <Stack.Screen
              name="PickInstrument"
              component={PickInstrumentScreen}
              options={{ title: 'Pick Instrument' }}
            />
            <Stack.Screen name="AddMusic" component={AddMusicScreen} options={{ title: 'Add music' }} />
            {/* On these screens a swipe belongs to the music. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="PartSetup" component={PartSetupScreen} options={{ title: 'Part Setup' }} />
              <Stack.Screen name="Roadmap" component={RoadmapScreen} options={{ title: 'Roadmap' }} />
              <Stack.Screen
                name="LiveConsole"
                component={LiveConsoleScreen}
                options={{ title: 'Live Console' }}
              />
              <Stack.Screen name="LiveReader" component={LiveReaderScreen} options={{ title: 'Live' }} />
              <Stack.Screen
                name="PracticeReader"
                component={PracticeReaderScreen}
                options={{ title: 'Practice' }}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'What Tactus stores' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
