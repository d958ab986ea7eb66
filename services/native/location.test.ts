import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { location } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const HERE = { lat: 53.48, lng: -2.23 };
const ANSWERS = {
  found: succeed => succeed({ coords: { latitude: HERE.lat, longitude: HERE.lng } }),
  denied: (_, fail) => fail({ code: 1, PERMISSION_DENIED: 1 }),
  timeout: (_, fail) => fail({ code: 3, PERMISSION_DENIED: 1 }),
};

it.each([
  ['ios', {}, ['found'], HERE],
  ['ios', {}, ['denied'], 'denied'],
  ['ios', {}, ['timeout', 'timeout'], 'unavailable'],
  ['android', { fine: 'denied', coarse: 'granted' }, ['timeout', 'found'], HERE],
  ['android', { fine: 'never_ask_again', coarse: 'denied' }, [], 'denied'],
])('on %s with grants %j and answers %j gives %j', async (os, grants, answers, result) => {
  Platform.OS = os;
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(grants);
  answers.forEach(answer => Geolocation.getCurrentPosition.mockImplementationOnce(ANSWERS[answer]));
  expect(await location.current()).toEqual(result);
});
