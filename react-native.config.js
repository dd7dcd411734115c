const fs = require('node:fs');
const path = require('node:path');

// Firebase fails to build without a platform's Google services file, so it is linked only where that file exists.
const GOOGLE_SERVICES_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};
const platformsWithoutFirebase = Object.fromEntries(
  Object.entries(GOOGLE_SERVICES_PATHS)
    .filter(([, filePath]) => !fs.existsSync(path.join(__dirname, filePath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  project: {
    ios: {automaticPodsInstallation: true},
  },
  dependencies: {
    '@react-native-firebase/app': {platforms: platformsWithoutFirebase},
    '@react-native-firebase/crashlytics': {platforms: platformsWithoutFirebase},
    // iOS reads QR codes through AVFoundation, and this package's ML Kit pod has no arm64 simulator slice.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
