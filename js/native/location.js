import Geolocation from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  accuracy: {android: 'balanced', ios: 'hundredMeters'},
  timeout: 5000,
  maximumAge: 5 * 60 * 1000,
  // A position is optional, so Android must not interrupt a scan to ask for location services.
  showLocationDialog: false,
};

export const location = {
  getPosition: () =>
    new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
        POSITION_OPTIONS,
      );
    }),
};
