import { screen } from '@testing-library/react-native';

import { adminSession, buildApiError, getSentBodies, mockApi, pressControl, renderScreen } from '@/testing';

import { QuestionEditorScreen } from './QuestionEditorScreen';

const QUESTION_PATH = '/admin/questions/question-1';
const plan = { id: 'plan-1', name: 'Daycare Club' };
const question = {
  id: 'question-1',
  prompt: 'Energy?',
  kind: 'choice',
  options: ['Calm', 'Wild'],
  required: true,
};

async function saveQuestion() {
  mockApi.onPatch(QUESTION_PATH).reply(200, question);
  await pressControl('Save question');
  await screen.findByText('Previous screen');
}

beforeEach(() => renderScreen(QuestionEditorScreen, { params: { plan, question }, session: adminSession }));

test('removed and blank choices are not sent', async () => {
  await pressControl('Add a choice');
  await pressControl('Remove choice 1');

  await saveQuestion();

  expect(getSentBodies('patch', QUESTION_PATH)).toMatchObject([{ options: ['Wild'] }]);
});

test('changing to a text answer drops the choices', async () => {
  await pressControl('Text', 'radio');

  await saveQuestion();

  expect(getSentBodies('patch', QUESTION_PATH)).toMatchObject([{ kind: 'text', options: [] }]);
});

test("the server's error for one choice is shown", async () => {
  const fields = { 'options.1': 'Use 100 characters or fewer.' };
  mockApi.onPatch(QUESTION_PATH).reply(422, buildApiError('validation_failed', 'Please check.', { fields }));

  await pressControl('Save question');

  expect(await screen.findByText('Use 100 characters or fewer.')).toBeOnTheScreen();
});
