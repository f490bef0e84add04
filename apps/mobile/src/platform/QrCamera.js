import { CameraView } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

const QR_ONLY = { barcodeTypes: ['qr'] };

/** Fills its parent, and calls `onCode(text)` over and over while a QR code is in view. */
export function QrCamera({ torch, onCode, onFailure }) {
  // In a browser the camera keeps the first handler that it was given.
  const latestOnCode = useRef(onCode);
  useEffect(() => {
    latestOnCode.current = onCode;
  });

  return (
    <CameraView
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => latestOnCode.current(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
