import { healthQuestion } from '@/testing/fixtures';

import { buildAnswerSchema, listAnswers } from './answerForm';

test.each([
  [false, true],
  ['Jo', true],
  [null, false],
  ['  ', false],
])('the answer %p to a required question is valid: %p', (value, expected) => {
  expect(buildAnswerSchema([healthQuestion]).safeParse({ 'question-1': value }).success).toBe(expected);
});

test('unanswered questions are not sent', () => {
  expect(listAnswers({ first: null, second: ' ', third: false })).toEqual([
    { questionId: 'third', value: false },
  ]);
});
