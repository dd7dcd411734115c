import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';

import {useQrOutput} from './useQrOutput';

/** `useCameraDevice` cannot tell a missing camera from one that is still loading. */
function useBackCamera(onUnavailable) {
  const [device, setDevice] = useState();
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    let isMounted = true;
    function handleDevice(foundDevice) {
      if (isMounted && foundDevice) {
        setDevice(foundDevice);
      } else if (isMounted) {
        reportUnavailable();
      }
    }
    getDefaultCameraDevice('back').then(handleDevice, () => handleDevice(undefined));
    return () => {
      isMounted = false;
    };
  }, []);

  return device;
}

/** The caller holds the camera permission. `onCode` fires on every frame that shows a code. */
export function CodeScanner({isActive, isTorchOn, onCode, onReady, onUnavailable, style}) {
  const device = useBackCamera(onUnavailable);
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrOutput(values => {
    const text = values.find(Boolean);
    if (isActive && text) {
      onCode(text);
    }
  });

  if (!device) {
    return <View style={style} />;
  }

  // Android rejects any torch mode, even 'off', on a camera that is stopped or has no torch.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleStarted() {
    setIsRunning(true);
    onReady({hasTorch: device.hasTorch});
  }

  function handleError() {
    // A running camera also reports superseded torch changes here, and keeps scanning.
    if (!isRunning) {
      onUnavailable();
    }
  }

  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      orientationSource="interface"
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={style}
    />
  );
}
