import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useLiveFeed, useNetworkWatch } from '../connection';
import { FirstNameScreen } from '../features/sign-in/FirstNameScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { useProfile, useSession } from '../session';
import { Loading, fontFiles } from '../ui';
import { CrashScreen } from './CrashScreen';
import { Navigation } from './Navigation';
import { useMailLanguage } from './useMailLanguage';

SplashScreen.preventAutoHideAsync();

/** Sign in stands in front of the navigator, so a link waits untouched until someone is in. */
export function Entrance({ reportCrash }) {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = status !== 'restoring' && (fontsLoaded || Boolean(fontError));

  useNetworkWatch();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return <Loading />;
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
      {status === 'signedIn' ? <SignedIn /> : <SignInScreen />}
    </ErrorBoundary>
  );
}

function SignedIn() {
  const { data: profile } = useProfile();
  useMailLanguage(profile);
  useLiveFeed();
  return profile?.needsName ? <FirstNameScreen /> : <Navigation />;
}
