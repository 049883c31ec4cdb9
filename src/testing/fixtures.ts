import type { DeviceBinding, Location, OwnerProfile, Pet } from '@/services/api';
import type { Session } from '@/stores/sessionStore';

export const testLocation: Location = {
  id: 'location-1',
  name: 'Maple Street Grooming',
  timezone: 'America/New_York',
  currency: 'USD',
  country: 'US',
  weightUnit: 'lb',
  idleTimeoutSec: 90,
  openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, openTime: '08:00', closeTime: '18:00' })),
  waiverText: 'I accept the house rules.',
  taxRate: '0',
  tipsEnabled: true,
  // Monday, 10:00 in New York.
  serverTime: '2027-01-11T15:00:00+00:00',
};

export const testBinding: DeviceBinding = {
  id: 'device-1',
  token: 'device-token',
  role: 'kiosk',
  location: testLocation,
};

export const testOwner: OwnerProfile = {
  id: 'owner-1',
  firstName: 'Sam',
  maskedName: 'Sa*** K.',
  maskedPhone: '***23',
  maskedEmail: 's***@example.com',
  missingFields: [],
};

export const ownerSession: Session = { kind: 'owner', token: 'owner-token', owner: testOwner };
export const adminSession: Session = { kind: 'admin', token: 'admin-token' };

export function buildPet(overrides: Partial<Pet> = {}): Pet {
  return {
    id: 'pet-1',
    ownerId: testOwner.id,
    name: 'Biscuit',
    species: 'dog',
    photoId: null,
    breed: null,
    sex: null,
    birthDate: null,
    weightKg: null,
    fixed: null,
    rabiesExpiry: null,
    vaccineExpiry: null,
    vaccinesVerifiedAt: null,
    notes: null,
    archived: false,
    missingFields: [],
    ...overrides,
  };
}
