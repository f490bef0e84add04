/** The dev desk stays on loopback, so its one-tap logins never reach a phone. */
export function acceptDeskLogins() {}
