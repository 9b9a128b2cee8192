export type LocationResult =
  | { outcome: 'located'; lat: number; lng: number }
  | { outcome: 'denied' | 'unavailable' | 'timeout' };

export interface LocationService {
  /** Requests the permission if it is undetermined, then reads the position once. */
  getCurrentLocation(): Promise<LocationResult>;
}
