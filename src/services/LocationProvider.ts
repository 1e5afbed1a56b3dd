import type {Coordinates} from '../model/location/coordinates';

export type PositionResult =
  | {status: 'located'; coordinates: Coordinates}
  | {status: 'denied' | 'timeout' | 'unavailable'};

export interface LocationProvider {
  /** Requests the permission if needed, then one coarse position. Never rejects. */
  requestPosition(): Promise<PositionResult>;
  openSystemSettings(): Promise<void>;
}
