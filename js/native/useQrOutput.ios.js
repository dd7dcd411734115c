import {useObjectOutput} from 'react-native-vision-camera';

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES = ['qr'];

/** A camera output that calls `onValues` with the text of each QR code in view; binary codes are `undefined`. */
export function useQrOutput(onValues) {
  return useObjectOutput({types: OBJECT_TYPES, onObjectsScanned: codes => onValues(codes.map(code => code.value))});
}
