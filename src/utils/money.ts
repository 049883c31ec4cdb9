const formatsByKey = new Map<string, Intl.NumberFormat>();

/** Formats a decimal string with exactly its own fraction digits, which the server sets per currency. */
export function formatAmount(amount: string, currency: string): string {
  const fractionDigits = amount.split('.')[1]?.length ?? 0;
  const key = `${currency}:${fractionDigits}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatsByKey.set(key, format);
  return format.format(Number(amount)).replace('-', '−');
}

/** Turns "249.00" into "249", and leaves "19.99" as it is. */
export function trimZeroFraction(amount: string): string {
  return amount.replace(/\.0+$/, '');
}

export function isZeroAmount(amount: string): boolean {
  return Number(amount) === 0;
}
