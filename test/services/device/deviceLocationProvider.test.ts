import Geolocation from 'react-native-geolocation-service';
import {openSettings, request} from 'react-native-permissions';
import {deviceLocationProvider} from '../../../src/services/device/deviceLocationProvider';
import {mockAndroidPlatform} from './mockPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {getCurrentPosition: jest.fn()},
  PositionError: {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3},
}));

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: {
        latitude: 24.86,
        longitude: 67.01,
        accuracy: 2000,
        altitude: 8,
        heading: null,
        speed: null,
      },
      timestamp: 0,
    }),
  );
});

it('returns only the latitude and longitude', async () => {
  expect(await deviceLocationProvider.requestPosition()).toEqual({
    status: 'located',
    coordinates: {latitude: 24.86, longitude: 67.01},
  });
});

it('requests the when-in-use permission on iOS', async () => {
  await deviceLocationProvider.requestPosition();

  expect(request).toHaveBeenCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

it('requests the coarse permission on Android', async () => {
  mockAndroidPlatform();

  await deviceLocationProvider.requestPosition();

  expect(request).toHaveBeenCalledWith(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
});

it('reads a coarse position without Google Play services, with finite limits', async () => {
  await deviceLocationProvider.requestPosition();

  expect(getCurrentPosition.mock.calls[0][2]).toEqual({
    enableHighAccuracy: false,
    forceLocationManager: true,
    timeout: 20_000,
    maximumAge: 600_000,
  });
});

it.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'reports permission status %s as %s',
  async (permissionStatus, expectedStatus) => {
    jest.mocked(request).mockResolvedValue(permissionStatus);

    expect(await deviceLocationProvider.requestPosition()).toEqual({
      status: expectedStatus,
    });
  },
);

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [-1, 'unavailable'],
])('reports position error %d as %s', async (code, expectedStatus) => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({code, message: ''}),
  );

  expect(await deviceLocationProvider.requestPosition()).toEqual({
    status: expectedStatus,
  });
});

it('reports a rejected permission request as unavailable', async () => {
  jest.mocked(request).mockRejectedValue(new Error('No current activity'));

  expect(await deviceLocationProvider.requestPosition()).toEqual({
    status: 'unavailable',
  });
});

it('reports a thrown position request as unavailable', async () => {
  getCurrentPosition.mockImplementation(() => {
    throw new Error('Native module failure');
  });

  expect(await deviceLocationProvider.requestPosition()).toEqual({
    status: 'unavailable',
  });
});

it("opens the app's page in the system settings", async () => {
  await deviceLocationProvider.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
