import Geolocation from 'react-native-geolocation-service';

import {location} from './location';

jest.mock('react-native-geolocation-service', () => ({getCurrentPosition: jest.fn()}));

test('answers the coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: -33.87, longitude: 151.21, accuracy: 65}, timestamp: 1}),
  );

  expect(await location.getPosition()).toEqual({lat: -33.87, lng: 151.21});
});

test.each([
  {code: 1, message: 'Location permission not granted.'},
  {code: 3, message: 'Location request timed out.'},
  {code: 5, message: 'Location settings are not satisfied.'},
])('answers null after "$message"', async error => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError(error));

  expect(await location.getPosition()).toBeNull();
});
