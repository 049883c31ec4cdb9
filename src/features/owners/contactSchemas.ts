import { z } from 'zod';

import { zOwnerRegistration } from '@/services/api';
import { isCompletePhone } from '@/utils/phones';

export const emailText = zOwnerRegistration.shape.email.regex(
  /\S@\S+\.\S/,
  'Enter an e-mail address like name@example.com.',
);

export const waiverAcceptance = z.boolean().refine(Boolean, 'Please accept the waiver to continue.');

export function buildPhoneText(country: string): z.ZodString {
  return zOwnerRegistration.shape.phone.refine(
    (text) => isCompletePhone(text, country),
    'Enter a full phone number, with the area code.',
  );
}
