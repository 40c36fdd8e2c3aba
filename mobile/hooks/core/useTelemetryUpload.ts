import Constants from 'expo-constants';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useSession } from '@/context/session';
import { useTelemetry } from '@/context/telemetry';

/** Sends the counts after a sync has succeeded, so that they never go ahead of work. */
export function useTelemetryUpload(): void {
  const { sync, api } = useSession();
  const telemetry = useTelemetry();
  useEffect(
    () =>
      sync.state.subscribe(({ isSyncing, error }, before) => {
        if (!before.isSyncing || isSyncing || error) return;
        void telemetry.send(api, {
          appVersion: Constants.expoConfig?.version ?? '',
          platform: Platform.OS,
        });
      }),
    [sync, api, telemetry],
  );
}
