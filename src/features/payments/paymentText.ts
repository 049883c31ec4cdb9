import type { CardSummary } from '@/services/api';

/** Formats as in "Visa •••• 4242". */
export function formatCard({ brand, lastFour }: CardSummary): string {
  return `${brand} •••• ${lastFour}`;
}
