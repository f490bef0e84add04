import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

// From this call on, Crashlytics records whatever closes the app.
const crashlytics = getCrashlytics();

/** Records a crash that the error screen caught, and that Crashlytics would otherwise not see. */
export const reportCrash = (error) => recordError(crashlytics, error);
