import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type {LocationProvider, PositionResult} from '../LocationProvider';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  // Bypasses Google Play services and its dialog for enabling network location.
  forceLocationManager: true,
  timeout: 20_000,
  maximumAge: 10 * 60_000,
};

function mapPositionError(code: PositionError): PositionResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return {status: 'denied'};
    case PositionError.TIMEOUT:
      return {status: 'timeout'};
    default:
      return {status: 'unavailable'};
  }
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'located', coordinates: {latitude, longitude}}),
      error => resolve(mapPositionError(error.code)),
      POSITION_OPTIONS,
    );
  });
}

async function requestPosition(): Promise<PositionResult> {
  try {
    const permissionStatus = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    );
    switch (permissionStatus) {
      case RESULTS.GRANTED:
      case RESULTS.LIMITED:
        return await readPosition();
      case RESULTS.DENIED:
      case RESULTS.BLOCKED:
        return {status: 'denied'};
      case RESULTS.UNAVAILABLE:
        return {status: 'unavailable'};
    }
  } catch {
    return {status: 'unavailable'};
  }
}

export const deviceLocationProvider: LocationProvider = {
  requestPosition,
  openSystemSettings: () => openSettings('application'),
};
