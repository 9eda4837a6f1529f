import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { usePalette } from '../contexts/PaletteContext';
import { useAppSelector } from '../hooks/useStore';
import { AnnotationScreen } from '../screens/AnnotationScreen';
import { BroadcastingScreen } from '../screens/BroadcastingScreen';
import { ConnectScreen } from '../screens/ConnectScreen';
import { ScanQrScreen } from '../screens/ScanQrScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ViewerScreen } from '../screens/ViewerScreen';
import { selectCanAnnotate, selectIsCapturing } from '../store/broadcastSelectors';

import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

// A stroke from the edge must not close these screens, and a closing animation would be broadcast.
const CANVAS_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'none' } as const;

/** A screen exists only while its state does, so ending a session or a broadcast closes it. */
export function AppNavigator(): ReactNode {
  const { background } = usePalette();
  const isInSession = useAppSelector(state => state.session.membership !== null);
  const hasFailed = useAppSelector(state => state.session.status === 'failed');
  const isCapturing = useAppSelector(selectIsCapturing);
  const canAnnotate = useAppSelector(selectCanAnnotate);
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isInSession ? (
          <Stack.Screen name="Session" component={SessionScreen} />
        ) : (
          <>
            <Stack.Screen name="Connect" component={ConnectScreen} />
            <Stack.Screen name="ScanQr" component={ScanQrScreen} />
          </>
        )}
        {isInSession && !hasFailed && (
          <Stack.Screen name="Viewer" component={ViewerScreen} options={CANVAS_SCREEN_OPTIONS} />
        )}
        {isCapturing && <Stack.Screen name="Broadcasting" component={BroadcastingScreen} />}
        {canAnnotate && (
          <Stack.Screen
            name="Annotation"
            component={AnnotationScreen}
            options={CANVAS_SCREEN_OPTIONS}
          />
        )}
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          navigationKey={String(isInSession)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
