import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { StartingScreen } from '@/app/auth/StartingScreen';
import { QueryState } from '@/components/data/QueryState';
import { NoticesProvider } from '@/components/dialogs/NoticesProvider';
import { DeviceContext } from '@/context/device';
import { SessionContext } from '@/context/session';
import { TelemetryContext } from '@/context/telemetry';
import { useAccount } from '@/hooks/core/useAccount';
import { SignedIn } from '@/navigation/SignedIn';
import { Telemetry } from '@/services/core/Telemetry';
import type { Device } from '@/services/device';
import { palettes } from '@/styles/colors';
import { IsDarkContext } from '@/styles/theme';
import '@/locales';

void SplashScreen.preventAutoHideAsync();

type Props = {
  device: Device;
  /** Offered at the first sign-in. */
  serverUrl?: string;
  /** False in a release. */
  allowsHttp: boolean;
};

export function App({ device, ...connection }: Props): ReactNode {
  const [telemetry] = useState(() => new Telemetry(device.preferences));
  useEffect(() => device.watchCrashes((error) => telemetry.noteCrash(error)), [device, telemetry]);
  const isDark = useColorScheme() === 'dark';
  const { background } = palettes[isDark ? 'dark' : 'light'];
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <SafeAreaProvider>
        <IsDarkContext value={isDark}>
          <DeviceContext value={device}>
            <TelemetryContext value={telemetry}>
              <NoticesProvider>
                <StatusBar style="auto" />
                <Entrance {...connection} />
              </NoticesProvider>
            </TelemetryContext>
          </DeviceContext>
        </IsDarkContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Entrance({ serverUrl = '', allowsHttp }: Omit<Props, 'device'>): ReactNode {
  const { state, signIn, resume } = useAccount();
  const [hasIcons, iconError] = useFonts(MaterialIcons.font);
  const isReady = state.phase !== 'starting' && (hasIcons || iconError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return <StartingScreen />;
  if (state.phase === 'broken')
    return <QueryState query={{ isPending: false, error: state.error, refetch: resume }} />;
  if (state.phase === 'signedOut') {
    return (
      <SignInScreen
        serverUrl={state.last?.serverUrl ?? serverUrl}
        login={state.last?.login ?? ''}
        wasEnded={state.wasEnded}
        allowsHttp={allowsHttp}
        onSignIn={signIn}
      />
    );
  }
  return (
    <SessionContext value={state.session}>
      <SignedIn />
    </SessionContext>
  );
}
