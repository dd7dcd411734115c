import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS = ['qr-code'];

/** A camera output that calls `onValues` with the text of each QR code in view; binary codes are `undefined`. */
export function useQrOutput(onValues) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onValues(barcodes.map(barcode => barcode.rawValue)),
    // The error concerns one frame, and the next frame is analysed regardless.
    onError: () => onValues([]),
  });
}
