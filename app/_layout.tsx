import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { AlarmOverlay } from '../components/alarms/AlarmOverlay';
import { DangerSignal } from '../components/guardian/DangerSignal';
import { useAppState, useServices } from '../components/hooks/useServices';
import { RootRenderFailure, ScreenRenderFailure } from '../components/shell/RenderFailure';
import { RootNavigator } from '../components/shell/RootNavigator';
import { FailureScreen, LaunchScreen } from '../components/shell/StartupScreens';
import { useAppFonts } from '../components/shell/useAppFonts';
import { SnackbarHost } from '../components/ui/Snackbar';

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ScreenRenderFailure };

export const ErrorBoundary = RootRenderFailure;

export default function RootLayout() {
  const { account } = useServices();
  const status = useAppState((state) => state.status);
  const isGuardian = useAppState((state) => state.account?.role === 'guardian');
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady || status === 'starting') return <LaunchScreen />;
  if (status === 'failed') {
    return <FailureScreen title="Kindose couldn’t start" onRetry={() => void account.start()} />;
  }
  return (
    <>
      <StatusBar style="auto" />
      <RootNavigator />
      <SnackbarHost />
      <AlarmOverlay />
      {status === 'signedIn' && isGuardian && <DangerSignal />}
    </>
  );
}
