import nodemailer from 'nodemailer';

// Far below the library's own minutes, since someone may be waiting for a sign-in code.
// The first covers the look-up, the greeting and TLS together.
const TIMEOUTS = { connectionTimeout: 10_000, socketTimeout: 30_000 };

const isAboutMessage = ({ command }) => command === 'RCPT TO' || command === 'DATA';

export function createSmtpMail({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });

  return {
    /**
     * Resolves to false when the address is refused for good, and rejects when it may work later.
     * The error has `isRefusal` when the server was there, and turned this message down.
     */
    async send(message) {
      try {
        await transport.sendMail(message);
        return true;
      } catch (error) {
        // These enhanced statuses blame the recipient; other refusals may be our own settings' fault.
        if (error.command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-6]\b/.test(error.response)) {
          return false;
        }
        // The server's own words may quote the address, so only the codes are kept.
        const failure = new Error(`SMTP failed: ${error.code} ${error.responseCode ?? ''}`.trim());
        failure.isRefusal = error.responseCode >= 500 && isAboutMessage(error);
        throw failure;
      }
    },
  };
}
