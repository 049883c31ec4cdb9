import type { AppointmentAddOn, Booking } from '@/services/api';
import { buildBooking, buildDayLayout, buildStaffColumn, getTestInstant } from '@/testing/fixtures';

import { buildDayColumns } from './dayColumns';

function buildNailTrim(staffId: string, start: string, end: string) {
  return {
    id: 'add-on-1',
    name: 'Nail trim',
    staffId,
    start: getTestInstant(start),
    end: getTestInstant(end),
  } as AppointmentAddOn;
}

function getDescriptionsByColumn(booking: Booking, staff = buildDayLayout().staff) {
  return Object.fromEntries(
    buildDayColumns(staff, [booking]).map(({ id, entries }) => [
      id,
      entries.map((entry) => entry.description),
    ]),
  );
}

test('an add-on directly after the service extends its entry', () => {
  const booking = buildBooking({ addOns: [buildNailTrim('dana', '12:00', '12:15')] });

  const [column] = buildDayColumns([buildStaffColumn()], [booking]);

  expect(column?.entries).toMatchObject([
    { description: 'Full groom + Nail trim', end: getTestInstant('12:15') },
  ]);
});

test('an add-on after a gap is its own entry', () => {
  const booking = buildBooking({ addOns: [buildNailTrim('dana', '12:30', '12:45')] });

  expect(getDescriptionsByColumn(booking).dana).toEqual(['Full groom', 'Nail trim']);
});

test("another staff member's add-on is in their column", () => {
  const booking = buildBooking({ addOns: [buildNailTrim('lee', '12:00', '12:15')] });

  expect(getDescriptionsByColumn(booking)).toEqual({ dana: ['Full groom'], lee: ['Nail trim'] });
});

test('a service with no staff member gets its own column', () => {
  const booking = buildBooking({ staffId: null, staff: null });

  expect(getDescriptionsByColumn(booking)).toEqual({ dana: [], lee: [], unstaffed: ['Full groom'] });
});

test('an inactive staff member has a column only with entries', () => {
  const staff = [buildStaffColumn({ active: false }), buildStaffColumn({ id: 'lee', active: false })];

  expect(getDescriptionsByColumn(buildBooking(), staff)).toEqual({ dana: ['Full groom'] });
});
