import type {
  LocationProvider,
  PositionResult,
} from '../../src/services/LocationProvider';

const LAHORE_POSITION: PositionResult = {
  status: 'located',
  coordinates: {latitude: 31.52, longitude: 74.36},
};

export interface FakeLocationProvider extends LocationProvider {
  /** What the next request resolves. */
  result: PositionResult;
  requestCount: number;
  settingsOpenCount: number;
}

export function createFakeLocationProvider(
  result: PositionResult = LAHORE_POSITION,
): FakeLocationProvider {
  const provider: FakeLocationProvider = {
    result,
    requestCount: 0,
    settingsOpenCount: 0,
    requestPosition: async () => {
      provider.requestCount += 1;
      return provider.result;
    },
    openSystemSettings: async () => {
      provider.settingsOpenCount += 1;
    },
  };
  return provider;
}
