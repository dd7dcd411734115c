import {useEffect, useEffectEvent, useState} from 'react';
import {Button, EmptyState, Header, Screen, useOpenSettings} from '../components';
import {commonStrings} from '../strings/common';
import {scanStrings} from '../strings/scan';
import {ResultPanel} from './ResultPanel';
import {useCameraPermission} from './useCameraPermission';
import {useScanFlow} from './useScanFlow';
import {useScanLocation} from './useScanLocation';
import {Viewfinder} from './Viewfinder';

const CAMERA_NOTICE_ICONS = {asking: 'camera-outline', denied: 'camera-off-outline', unavailable: 'camera-off-outline'};

function CameraNotice({cameraState, onAddManually}) {
  const openSettings = useOpenSettings();
  return (
    <Screen background="surface" header={<Header isModal title={scanStrings.title} />}>
      <EmptyState icon={CAMERA_NOTICE_ICONS[cameraState]} {...scanStrings.camera[cameraState]} />
      {cameraState === 'denied' && <Button label={commonStrings.openSettings} onPress={openSettings} />}
      <Button
        label={commonStrings.addManually}
        variant={cameraState === 'unavailable' ? 'filled' : 'tonal'}
        onPress={onAddManually}
      />
    </Screen>
  );
}

/** With `route.params.code`, the text of a code that was kept earlier, it verifies that code without the camera. */
export function ScanScreen({navigation, route}) {
  const keptCode = route.params?.code;
  const isLiveScan = keptCode === undefined;
  const {state, handleCode, verifyCode, saveCode, resumeScanning} = useScanFlow();
  const permissionState = useCameraPermission(isLiveScan);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const cameraState = hasCameraFailed ? 'unavailable' : permissionState;
  const isScanning = state.step === 'scanning';
  // A kept code may be verified far from the venue, so it gets no location.
  const location = useScanLocation(isLiveScan && cameraState === 'granted');

  const verifyKeptCode = useEffectEvent(handleCode);
  useEffect(() => {
    if (keptCode !== undefined) {
      verifyKeptCode(keptCode);
    }
  }, [keptCode]);

  function scanAnotherCode() {
    navigation.setParams({code: undefined});
    resumeScanning();
  }

  if (isScanning && cameraState in CAMERA_NOTICE_ICONS) {
    return <CameraNotice cameraState={cameraState} onAddManually={() => navigation.replace('ActivityForm')} />;
  }
  return (
    <Viewfinder
      hasCamera={cameraState === 'granted'}
      onCode={handleCode}
      onUnavailable={() => setHasCameraFailed(true)}
      panel={
        isScanning ? null : (
          <ResultPanel
            {...state}
            location={location}
            onSave={saveCode}
            onRetry={verifyCode}
            onScanAnother={scanAnotherCode}
          />
        )
      }
    />
  );
}
