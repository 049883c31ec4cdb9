import { Dimensions } from 'react-native';

import type { BoardCardDetails, BoardVisit, Booking, DayLayout, Pet, StaffColumn } from '@/services/api';
import type { Session } from '@/stores/sessionStore';

export const staffSession: Session = { kind: 'staff', token: 'staff-token', staffName: 'Dana Reyes' };

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1180;

export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } });
}

/** Returns the instant of an `HH:MM` time at the test location, by default on its current date. */
export function getTestInstant(clockTime: string, date = '2027-01-11'): string {
  return `${date}T${clockTime}:00-05:00`;
}

export function buildStaffColumn(overrides: Partial<StaffColumn> = {}): StaffColumn {
  return {
    id: 'dana',
    name: 'Dana Reyes',
    skillTags: ['grooming'],
    active: true,
    clockedIn: true,
    ...overrides,
  };
}

export function buildDayLayout(overrides: Partial<DayLayout> = {}): DayLayout {
  return {
    date: '2027-01-11',
    opensAt: getTestInstant('08:00'),
    closesAt: getTestInstant('18:00'),
    staff: [buildStaffColumn(), buildStaffColumn({ id: 'lee', name: 'Lee Park' })],
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'appointment-1',
    start: getTestInstant('11:00'),
    end: getTestInstant('12:00'),
    estimatedReadyAt: getTestInstant('12:00'),
    staffId: 'dana',
    staff: { id: 'dana', name: 'Dana Reyes' },
    roomId: 'table-1',
    room: { id: 'table-1', name: 'Table 1' },
    petId: 'pet-1',
    pet: { id: 'pet-1', name: 'Biscuit', species: 'dog', photoId: null },
    serviceId: 'groom',
    service: { id: 'groom', name: 'Full groom' },
    source: 'booked',
    status: 'scheduled',
    addOns: [],
    ownerId: 'owner-1',
    ownerName: 'Sam Keller',
    ...overrides,
  };
}

export function buildBoardVisit(overrides: Partial<BoardVisit> = {}): BoardVisit {
  const appointment = buildBooking({ status: 'checked_in' });
  return {
    id: 'visit-1',
    ownerId: 'owner-1',
    petId: 'pet-1',
    pet: appointment.pet,
    appointmentId: appointment.id,
    appointment,
    membershipId: null,
    planName: null,
    status: 'open',
    answers: [],
    checkedInAt: getTestInstant('09:55'),
    readyAt: null,
    checkedOutAt: null,
    estimatedReadyAt: appointment.end,
    pickUpBy: null,
    serviceInProgress: true,
    serviceName: 'Full groom',
    servicePrice: '75.00',
    adjustedPrice: null,
    ownerEmailed: false,
    quote: { lineItems: [], subtotal: '75.00', tax: '0.00', total: '75.00' },
    ...overrides,
  };
}

export function buildCardDetails(pet: Pet, overrides: Partial<BoardCardDetails> = {}): BoardCardDetails {
  return {
    pet,
    photos: [],
    owner: {
      id: 'owner-1',
      fullName: 'Sam Keller',
      phone: '+12015550123',
      email: 'sam@example.com',
      emergencyContact: null,
    },
    appointment: overrides.visit ? overrides.visit.appointment : buildBooking(),
    missingFields: [],
    visit: null,
    changes: [],
    ...overrides,
  };
}
