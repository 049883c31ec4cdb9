import { z } from 'zod';

import { isSupportedTimeZone } from './timeZones';

export const REQUIRED_MESSAGE = 'This is required.';

/** Words the issues of the generated schemas for users. A message set on a schema takes precedence. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED_MESSAGE;
  if (issue.code === 'too_big' && issue.origin === 'string')
    return `Use ${issue.maximum} characters or fewer.`;
  if (issue.code === 'too_big' && issue.origin === 'array') return `Choose ${issue.maximum} or fewer.`;
  if (issue.code === 'too_big') return `Enter ${issue.maximum} or less.`;
  if (issue.code === 'too_small' && issue.origin === 'array') return `Choose at least ${issue.minimum}.`;
  if (issue.code === 'too_small') return `Enter ${issue.minimum} or more.`;
  return 'Please check this.';
}

/**
 * Typed text as the API's decimal string. Some regions' keypads offer only a decimal comma; a comma before
 * exactly three digits is refused, because it could be a thousands separator.
 */
export const decimalText = z
  .string()
  .trim()
  .min(1, REQUIRED_MESSAGE)
  .regex(/^\d+(\.\d+|,\d{1,2})?$/, 'Enter a number like 12.5.')
  .transform((text) => text.replace(',', '.'));

/** As `decimalText`, except that blank text becomes null. */
export const nullableDecimalText = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(decimalText.nullable());

/** Typed text as an integer. Pipe it into the generated schema's field to apply the server's bounds. */
export const integerText = z
  .string()
  .trim()
  .min(1, REQUIRED_MESSAGE)
  .regex(/^\d+$/, 'Enter a whole number.')
  .transform(Number);

/** A staff or admin PIN. */
export const pinText = z.string().regex(/^\d{4,6}$/, 'Enter 4 to 6 digits.');

/** A time zone in which this device can format times. */
export const timeZoneName = z
  .string()
  .min(1, REQUIRED_MESSAGE)
  .refine(
    isSupportedTimeZone,
    "This device doesn't know that time zone. Choose another city with the same time.",
  );
