import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {consumeDeviceState, getDeviceState} from '../deviceState';

const FRAME_INTERVAL_MS = 33;
const FRAMES_PER_CODE = 15;

/** Reports the device's `pendingCode` on consecutive frames, as a camera does while a code is in view. */
export function CodeScanner({isActive, isTorchOn, onCode, onReady, onUnavailable, style}) {
  const {hasCamera} = getDeviceState();
  const reportCode = useEffectEvent(code => onCode(code));
  const reportCamera = useEffectEvent(() => (hasCamera ? onReady?.({hasTorch: true}) : onUnavailable?.()));

  useEffect(() => {
    reportCamera();
  }, [hasCamera]);

  useEffect(() => {
    if (!isActive || !hasCamera) {
      return undefined;
    }
    let frames = [];
    const timer = setInterval(() => {
      const code = consumeDeviceState('pendingCode');
      if (code !== null) {
        frames = Array(FRAMES_PER_CODE).fill(code);
      }
      if (frames.length > 0) {
        reportCode(frames.pop());
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, hasCamera]);

  return (
    <View style={style}>
      <div className={isTorchOn ? 'camera torch' : 'camera'} />
    </View>
  );
}
