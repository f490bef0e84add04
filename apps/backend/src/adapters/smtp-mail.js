import nodemailer from 'nodemailer';

// Far below the library's own minutes, since someone may be waiting for a sign-in code.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 30_000 };

export function createSmtpMail({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });

  return {
    /** Resolves to false when the address is refused for good, and rejects when it may work later. */
    async send(message) {
      try {
        await transport.sendMail(message);
        return true;
      } catch (error) {
        // Enhanced status 5.1.x blames the address; other 5xx answers may be our own settings' fault.
        if (error.command === 'RCPT TO' && /\b5\.1\.[0-6]\b/.test(error.response)) return false;
        // The server's own words may quote the address, so only the codes are kept.
        throw new Error(`SMTP failed: ${error.code} ${error.responseCode ?? ''}`.trim());
      }
    },
  };
}
