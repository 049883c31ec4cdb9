import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import * as api from '@/services/api/generated';

import { getDatabaseUrl } from './environment';
import type { Salon, TestOwner } from './salon';

export const HEALTH_QUESTION = 'Any coughing or tummy trouble today?';

/** Adds Dana, a table, Full groom with a Nail trim add-on, and an owner with Biscuit. */
export async function setUpGrooming(
  salon: Salon,
  { clockedIn = true, ...serviceOverrides }: Partial<api.ServiceInput> & { clockedIn?: boolean } = {},
) {
  await salon.addRoom();
  await salon.addStaff({ clockedIn });
  const service = await salon.addService(serviceOverrides);
  await salon.addAddOn(service.id);
  const owner = await salon.addOwner();
  return { service, owner, pet: await owner.addPet() };
}

/** Gives the pets a free plan that asks `HEALTH_QUESTION` and two optional questions. */
export async function addMemberships(
  salon: Salon,
  owner: TestOwner,
  petIds: string[],
  planOverrides: Partial<api.PlanInput> = {},
) {
  const { id: planId } = await salon.addPlan({ price: '0.00', ...planOverrides });
  const questions: api.QuestionInput[] = [
    { planId, prompt: HEALTH_QUESTION, kind: 'yesno', required: true },
    { planId, prompt: 'Lunch', kind: 'choice', options: ['Own food', 'House food', 'None'], required: false },
    { planId, prompt: 'Who is picking up?', kind: 'text', required: false },
  ];
  for (const body of questions) await api.createQuestion({ client: salon.client, body });
  await api.createFreeMemberships({ client: owner.client, body: { planId, petIds } });
}

export async function listOpenVisits({ client, id }: TestOwner) {
  return (await api.listOwnerVisits({ client, path: { owner_id: id } })).data;
}

export async function listAppointments({ client, id }: TestOwner) {
  return (await api.listOwnerAppointments({ client, path: { owner_id: id } })).data;
}

/** Reads the text of an owner's pass from the database, because the API returns it only as an image. */
export function readOwnerQrToken({ id }: TestOwner): string {
  const script = [
    'import sys, psycopg',
    'query = "SELECT owner_qr_token FROM owners WHERE id = %s"',
    'print(psycopg.connect(sys.argv[1]).execute(query, [sys.argv[2]]).fetchone()[0])',
  ].join('\n');
  const scriptArguments = ['scripts/python.mjs', '-c', script, getDatabaseUrl(), id];
  return execFileSync('node', scriptArguments, { encoding: 'utf8' }).trim();
}

export function chooseAnswer(page: Page, prompt: string, answer: string) {
  return page
    .getByRole('radiogroup', { name: prompt })
    .getByRole('radio', { name: answer, exact: true })
    .click();
}
