import { SettingsError } from '../config.js';

const MIN_DIFFERENT_CHARACTERS = 10;

const staysOnThisMachine = ({ hostname }) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

function travelsInTheClear(address) {
  const url = new URL(address);
  const isEncrypted =
    /^(https|smtps):$/.test(url.protocol) || url.searchParams.get('requireTLS') === 'true';
  return !isEncrypted && !staysOnThisMachine(url);
}

/** Well-formed settings that would give tokens, codes or keys away. */
export function refuseUnsafeSettings(config) {
  const webAddresses = {
    PUBLIC_URL: config.publicUrl,
    APP_URL: config.appUrl,
    OFFICE_URL: config.officeUrl,
    GATEWAY_URL: config.gatewayUrl,
  };
  const problems = Object.entries(webAddresses)
    .filter(
      ([name, address]) => name === 'PUBLIC_URL' || !address.startsWith(`${config.publicUrl}/`),
    )
    .filter(([, address]) => travelsInTheClear(address))
    .map(([name]) => `${name}: must start with https://, unless it is on this machine`);

  if (travelsInTheClear(config.smtpUrl)) {
    problems.push('SMTP_URL: must use smtps:// or ?requireTLS=true, unless it is on this machine');
  }
  if (new Set(config.appSecret).size < MIN_DIFFERENT_CHARACTERS) {
    problems.push('APP_SECRET: must be random, as from "openssl rand -hex 32"');
  }
  if (problems.length > 0) throw new SettingsError(problems);
}
