/** On a phone the app's own files are on the device already. */
export function keepAppOffline() {}
