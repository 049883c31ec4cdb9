import { randomUUID } from 'node:crypto';

import * as api from '@/services/api/generated';
import { type Client, createClient } from '@/services/api/generated/client';
import { addDays } from '@/utils/dates';
import { getInstant, getWallClock } from '@/utils/timeZones';

import { API_URL } from './environment';
import { findMidMorningTimeZone } from './timeZones';

export const ADMINISTRATOR = { email: 'manager@example.com', password: 'wagdesk-demo' };
export const ADMIN_PIN = '2468';
export const OWNER_PHONE = '2015550123';
export const STAFF_PIN = '1111';

export type TestOwner = Awaited<ReturnType<Salon['addOwner']>>;

function createApiClient(bearerToken?: string, sessionToken?: string): Client {
  const client = createClient({
    baseURL: API_URL,
    headers: { Authorization: `Bearer ${bearerToken}`, 'X-Session-Token': sessionToken },
    throwOnError: true,
  });
  client.instance.interceptors.response.use(null, (error) => {
    throw new Error(`${error.config.url} failed: ${JSON.stringify(error.response?.data ?? error.message)}`);
  });
  return client;
}

/** One test's own location, filled through the real API. Pass `client` to any generated call as its admin. */
export class Salon {
  private constructor(
    readonly location: api.Location,
    readonly client: Client,
    private readonly setupClient: Client,
    private readonly deviceToken: string,
  ) {}

  static async create(overrides: Partial<api.LocationInput> = {}) {
    const { data: login } = await api.logIn({ client: createApiClient(), body: ADMINISTRATOR });
    const client = createApiClient(login.token);
    const region = { timezone: findMidMorningTimeZone(), currency: 'USD', country: 'US' };
    const body = { name: 'Maple Street Grooming', adminPin: ADMIN_PIN, ...region, ...overrides };
    const { data: location } = await api.createLocation({ client, body });
    const { data: device } = await api.bindDevice({
      client,
      body: { locationId: location.id, name: 'Office' },
    });
    const { data: admin } = await api.unlockAdmin({
      client: createApiClient(device.token),
      body: { pin: ADMIN_PIN },
    });
    return new Salon(location, createApiClient(device.token, admin.sessionToken), client, device.token);
  }

  /** Returns the location's `YYYY-MM-DD` date, `dayOffset` days from today. */
  getDate(dayOffset = 0) {
    return addDays(getWallClock(Date.now(), this.location.timezone).date, dayOffset);
  }

  /** Returns the instant of an `HH:MM` time at the location, `dayOffset` days from today. */
  getInstant(time: string, dayOffset = 0) {
    return getInstant({ date: this.getDate(dayOffset), time }, this.location.timezone);
  }

  async bindDevice(role: 'kiosk' | 'desk') {
    const body = { locationId: this.location.id, name: role === 'kiosk' ? 'Front door' : 'Back room', role };
    return (await api.bindDevice({ client: this.setupClient, body })).data;
  }

  /** Registers an owner. The returned `client` makes calls in that owner's session. */
  async addOwner(overrides: Partial<api.OwnerRegistration> = {}) {
    const body = {
      firstName: 'Sam',
      lastName: 'Keller',
      phone: OWNER_PHONE,
      email: `sam.${randomUUID().slice(0, 6)}@example.com`,
      emergencyContact: 'Jo, 201-555-0188',
      waiverAccepted: true,
      ...overrides,
    };
    const { data } = await api.registerOwner({ client: this.client, body });
    const client = createApiClient(this.deviceToken, data.sessionToken);
    const addPet = async (details: Partial<api.PetInput> = {}) => {
      const pet = { name: 'Biscuit', species: 'dog', rabiesExpiry: '2099-01-01', ...details } as const;
      return (await api.createPet({ client, path: { owner_id: data.owner.id }, body: pet })).data;
    };
    return { id: data.owner.id, email: body.email, client, addPet };
  }

  async addRoom(overrides: Partial<api.RoomInput> = {}) {
    const body = { name: 'Table 1', roomType: 'table', capacity: 1, ...overrides };
    return (await api.createRoom({ client: this.client, body })).data;
  }

  async addService(overrides: Partial<api.ServiceInput> = {}) {
    const body = {
      name: 'Full groom',
      durationMin: 60,
      price: '75.00',
      roomType: 'table',
      skillTag: 'grooming',
      ...overrides,
    };
    return (await api.createService({ client: this.client, body })).data;
  }

  async addAddOn(serviceId: string, overrides: Partial<api.AddOnInput> = {}) {
    const body = {
      serviceId,
      name: 'Nail trim',
      durationMin: 15,
      price: '15.00',
      roomType: 'table',
      skillTag: 'grooming',
      ...overrides,
    };
    return (await api.createAddOn({ client: this.client, body })).data;
  }

  async addPlan(overrides: Partial<api.CreatePlanData['body']> = {}) {
    const body = { name: 'Daycare Club', price: '249.00', periodDays: 30, ...overrides };
    return (await api.createPlan({ client: this.client, body })).data;
  }

  /** Adds a staff member, clocked in unless `clockedIn` is false. */
  async addStaff({
    clockedIn = true,
    ...overrides
  }: Partial<api.CreateStaffData['body']> & { clockedIn?: boolean } = {}) {
    const body = { name: 'Dana Reyes', pin: STAFF_PIN, skillTags: ['grooming'], ...overrides };
    const { data: staff } = await api.createStaff({ client: this.client, body });
    if (clockedIn) {
      const { data } = await api.identifyStaff({ client: this.client, body: { pin: body.pin } });
      const client = createApiClient(this.deviceToken, data.sessionToken);
      await api.recordClockEvent({ client, body: { eventId: randomUUID(), action: 'in' } });
    }
    return staff;
  }

  async addAppointment(petId: string, serviceId: string, minutesFromNow = 20) {
    const start = new Date(Date.now() + minutesFromNow * 60_000).toISOString();
    return (await api.bookAppointment({ client: this.client, body: { petId, serviceId, start } })).data;
  }
}
