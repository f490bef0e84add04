import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useLiveFeed, useNetworkWatch } from '../connection';
import { FirstNameScreen } from '../features/sign-in/FirstNameScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { useProfile, useSession } from '../session';
import { Loading, fontFiles } from '../ui';
import { Navigation } from './Navigation';
import { useMailLanguage } from './useMailLanguage';

SplashScreen.preventAutoHideAsync();

/** Sign in stands in front of the navigator, so a link waits untouched until someone is in. */
export function Entrance() {
  const { status } = useSession();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const ready = status !== 'restoring' && (fontsLoaded || Boolean(fontError));

  useNetworkWatch();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return <Loading />;
  return status === 'signedIn' ? <SignedIn /> : <SignInScreen />;
}

function SignedIn() {
  const { data: profile } = useProfile();
  useMailLanguage(profile);
  useLiveFeed();
  return profile?.needsName ? <FirstNameScreen /> : <Navigation />;
}
