// zxing-wasm is pinned to the version that barcode-detector was built with.
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads our own copy of the decoder, which expo-camera would otherwise fetch from a CDN. */
export async function loadQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: () => decoderUrl }, fireImmediately: true });
}
