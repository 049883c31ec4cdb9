import { biscuit, daycareOption, groomOption, healthQuestion } from '@/testing/fixtures';

import { createDraft, listCheckInSteps, listOptionsWithSameQuestions, recordAnswers } from './checkInSteps';

const questions = [healthQuestion];
const misoDaycare = { ...daycareOption, questions };
const biscuitDaycare = { ...misoDaycare, id: 'membership-2', pet: biscuit };

test('options with nothing to ask have no steps', () => {
  expect(listCheckInSteps([groomOption, daycareOption])).toEqual([]);
});

test('details come first, then questions, then add-ons', () => {
  const steps = listCheckInSteps([
    { ...groomOption, hasAddOns: true },
    { ...misoDaycare, missingFields: ['fixed'] },
  ]);

  expect(steps.map(({ kind }) => kind)).toEqual(['details', 'questions', 'addOns']);
});

test("a pet's requirements are merged", () => {
  const steps = listCheckInSteps([
    { ...groomOption, missingFields: ['rabiesExpiry', 'breed'] },
    { ...daycareOption, pet: biscuit, missingFields: ['rabiesExpiry', 'fixed'] },
  ]);

  const fields = ['rabiesExpiry', 'breed', 'fixed'];
  expect(steps).toEqual([
    {
      kind: 'details',
      requirements: [{ petId: 'pet-1', fields, requiredBy: 'Full groom and Daycare Club' }],
    },
  ]);
});

test('a pet with two appointments under one plan is asked once', () => {
  const steps = listCheckInSteps([
    { ...groomOption, questions },
    { ...groomOption, id: 'appointment-2', questions },
  ]);

  expect(steps).toHaveLength(1);
});

test("one pet's answers leave the other pet's questions to ask", () => {
  const draft = recordAnswers(createDraft([misoDaycare, biscuitDaycare]), [misoDaycare], []);

  expect(draft.steps).toEqual([{ kind: 'questions', option: biscuitDaycare }]);
});

test("answers cannot be shared with another plan's pet", () => {
  const otherPlanOption = { ...groomOption, questions: [{ ...healthQuestion, planId: 'plan-2' }] };
  const draft = createDraft([misoDaycare, otherPlanOption, biscuitDaycare]);

  expect(listOptionsWithSameQuestions(draft, misoDaycare)).toEqual([misoDaycare, biscuitDaycare]);
});
