import type { LocationResult, LocationService } from '@/services/location';

import { createFakeControl, type FakeControl } from './fakeControl';

export interface FakeLocation extends LocationService {
  control: FakeControl<LocationResult['outcome']>;
}

export function createFakeLocation(): FakeLocation {
  const control = createFakeControl(['located', 'denied', 'unavailable', 'timeout']);
  return {
    control,
    async getCurrentLocation() {
      const outcome = control.getValue();
      return outcome === 'located' ? { outcome, lat: 51.5299, lng: -0.1276 } : { outcome };
    },
  };
}
