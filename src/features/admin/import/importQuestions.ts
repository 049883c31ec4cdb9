import type { ImportOptions } from '@/services/api';

export type ImportOptionName = keyof ImportOptions;

type Question<Name extends ImportOptionName> = {
  prompt: string;
  choices: { value: NonNullable<ImportOptions[Name]>; label: string; example: string }[];
};

/** The question that settles each option that a file can leave ambiguous. */
export const importQuestions: { [Name in ImportOptionName]: Question<Name> } = {
  dateOrder: {
    prompt: 'How are dates written in this file?',
    choices: [
      { value: 'mdy', label: 'Month first', example: '12/31/2024 is December 31' },
      { value: 'dmy', label: 'Day first', example: '31/12/2024 is December 31' },
      { value: 'ymd', label: 'Year first', example: '24/12/31 is December 31, 2024' },
    ],
  },
  weightUnit: {
    prompt: 'Which unit are the weights in?',
    choices: [
      { value: 'lb', label: 'Pounds', example: 'A beagle weighs about 25' },
      { value: 'kg', label: 'Kilograms', example: 'A beagle weighs about 11' },
    ],
  },
};
