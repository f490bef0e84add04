/** Phones read QR codes by themselves. */
export async function loadQrDecoder() {}
