/** Crashlytics has no browser edition. */
export const reportCrash = undefined;
