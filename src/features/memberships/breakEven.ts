import type { MembershipPlan } from '@/services/api';

/**
 * Returns how many visits for the cheapest of `servicePrices` cost at least as much as `plan`.
 * Returns null if the plan is free, covers nothing, or would need more than one visit a day.
 */
export function getBreakEvenVisitCount(
  plan: Pick<MembershipPlan, 'price' | 'periodDays'>,
  servicePrices: string[],
): number | null {
  const lowestPrice = Math.min(...servicePrices.map(parseMinorUnits));
  const visitCount = Math.ceil(parseMinorUnits(plan.price) / lowestPrice);
  return visitCount >= 1 && visitCount <= plan.periodDays ? visitCount : null;
}

/** The server sends every amount with exactly the currency's fraction digits. */
function parseMinorUnits(amount: string): number {
  return Number(amount.replace('.', ''));
}
