import type {
  AddOnOffer,
  Appointment,
  Assignment,
  CheckInOption,
  MembershipQuestion,
  Visit,
  WalkInOption,
  WalkInSlot,
} from '@/services/api';

import { buildPet, testOwner } from './fixtures';

export const biscuit = buildPet();
export const miso = buildPet({ id: 'pet-2', name: 'Miso', species: 'cat' });

/** 10:15 to 11:15 in the test location. */
export const groomAssignment: Assignment = {
  start: '2027-01-11T15:15:00+00:00',
  end: '2027-01-11T16:15:00+00:00',
  staffId: 'staff-1',
  roomId: 'room-1',
  staff: { id: 'staff-1', name: 'Dana Reyes' },
  room: { id: 'room-1', name: 'Table 1' },
};

export const groomAppointment: Appointment = {
  ...groomAssignment,
  id: 'appointment-1',
  petId: biscuit.id,
  serviceId: 'service-1',
  source: 'booked',
  status: 'scheduled',
  pet: biscuit,
  service: { id: 'service-1', name: 'Full groom' },
  addOns: [],
  estimatedReadyAt: groomAssignment.end,
};

export const groomVisit: Visit = {
  id: 'visit-1',
  ownerId: testOwner.id,
  petId: biscuit.id,
  appointmentId: groomAppointment.id,
  membershipId: null,
  status: 'open',
  answers: [],
  checkedInAt: '2027-01-11T15:00:00+00:00',
  readyAt: null,
  checkedOutAt: null,
  serviceName: 'Full groom',
  planName: null,
  estimatedReadyAt: groomAssignment.end,
  pickUpBy: '2027-01-11T23:00:00+00:00',
  serviceInProgress: true,
  pet: biscuit,
  appointment: groomAppointment,
};

export const groomOption: CheckInOption = {
  id: groomAppointment.id,
  kind: 'appointment',
  pet: biscuit,
  eligible: true,
  reason: null,
  missingFields: [],
  appointment: groomAppointment,
  planName: null,
  questions: [],
  hasAddOns: false,
  estimatedReadyAt: groomAssignment.end,
};

export const daycareOption: CheckInOption = {
  ...groomOption,
  id: 'membership-1',
  kind: 'membership',
  pet: miso,
  appointment: null,
  planName: 'Daycare Club',
  estimatedReadyAt: null,
};

export const healthQuestion: MembershipQuestion = {
  id: 'question-1',
  planId: 'plan-1',
  prompt: 'Any coughing?',
  kind: 'yesno',
  options: [],
  required: true,
  order: 0,
};

export const nailTrimOffer: AddOnOffer = {
  id: 'add-on-1',
  name: 'Nail trim',
  price: '15.00',
  durationMin: 15,
  available: true,
  duringService: false,
};

export const groomSlot: WalkInSlot = {
  ...groomAssignment,
  addOns: [],
  estimatedReadyAt: groomAssignment.end,
  total: '75.00',
};

export const groomWalkInOption: WalkInOption = {
  service: {
    ...groomAppointment.service,
    durationMin: 60,
    price: '75.00',
    requiredPetFields: [],
    roomType: 'table',
    skillTag: 'grooming',
    addOns: [],
  },
  slot: groomSlot,
  unavailability: null,
  addOns: [nailTrimOffer],
  alreadyCheckedIn: false,
  missingFields: [],
  coveringPlan: null,
  questions: [],
};
