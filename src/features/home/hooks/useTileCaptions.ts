import { useQuery } from '@tanstack/react-query';

import { useFormatters } from '@/hooks/useFormatters';
import { useScreenSize } from '@/hooks/useScreenSize';
import { getNextOpeningOptions, listPlansOptions } from '@/services/api';

const REFETCH_INTERVAL_MS = 60_000;

// Only a large screen shows these captions, so a phone makes neither call.

export function useWalkInCaption(): string {
  const { formatTime } = useFormatters();
  const { isLarge } = useScreenSize();
  const { data: opening } = useQuery({
    ...getNextOpeningOptions(),
    enabled: isLarge,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return opening?.start ? `Next opening ${formatTime(opening.start)}` : 'No booking needed';
}

export function useMembershipCaption(): string {
  const { formatShortMoney } = useFormatters();
  const { isLarge } = useScreenSize();
  const { data: plans = [] } = useQuery({
    ...listPlansOptions(),
    enabled: isLarge,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const [lowestPrice] = plans
    .map(({ price }) => price)
    .sort((first, second) => Number(first) - Number(second));
  return lowestPrice ? `Plans from ${formatShortMoney(lowestPrice)}` : 'For regular visitors';
}
