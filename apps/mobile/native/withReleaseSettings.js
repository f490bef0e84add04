const { withDangerousMod } = require('expo/config-plugins');
const { existsSync } = require('node:fs');
const { z } = require('zod');

const given = z.string('is missing').min(1, { error: 'is missing', abort: true });
const file = given.refine(existsSync, 'names no file');
const EXPO_PUBLIC_API_URL = given.check(
  z.url({ protocol: /^https$/, error: 'must be an https:// address' }),
);

const SETTINGS = {
  android: z.object({ EXPO_PUBLIC_API_URL, FIREBASE_ANDROID_FILE: file, ANDROID_MAPS_KEY: given }),
  ios: z.object({ EXPO_PUBLIC_API_URL, FIREBASE_IOS_FILE: file }),
};

function refuseBadSettings(config) {
  const { error } = SETTINGS[config.modRequest.platform].safeParse(process.env);
  if (!error) return config;
  const problems = error.issues.map(({ path, message }) => `${path} ${message}.`);
  throw new Error([...problems, 'See docs/phone-builds.md.'].join(' '));
}

// As a mod, the check runs when a native project is generated, and an export needs no settings.
module.exports = (config) =>
  Object.keys(SETTINGS).reduce(
    (sofar, platform) => withDangerousMod(sofar, [platform, refuseBadSettings]),
    config,
  );
