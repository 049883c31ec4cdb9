import type { PaymentQuote } from '@/services/api';

/** One of the quote's percentages, a typed amount, or neither for no tip. */
export type TipChoice = { percent?: number; customAmount?: string };

export type TipAmounts = Pick<PaymentQuote, 'tip' | 'totalWithTip'>;

const MAX_INTEGER_DIGITS = 6;

/** `quote` must have been requested with the `customAmount` of `choice` as its tip. */
export function getTipAmounts(quote: PaymentQuote, choice: TipChoice): TipAmounts {
  return quote.tipOptions.find(({ percent }) => percent === choice.percent) ?? quote;
}

/** Returns keypad `text` as the start of an amount, or null if no amount with `fractionDigits` starts that way. */
export function parsePartialAmount(text: string, fractionDigits: number): string | null {
  const amount = text.replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  const pattern = new RegExp(`^\\d{0,${MAX_INTEGER_DIGITS}}(\\.\\d{0,${fractionDigits}})?$`);
  return pattern.test(amount) ? amount : null;
}
