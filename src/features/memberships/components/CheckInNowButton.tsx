import { Button, type ButtonProps } from '@/components/common';
import { useOpenFlow } from '@/hooks/useOpenFlow';

export function CheckInNowButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const openFlow = useOpenFlow();
  return <Button label="Check in now" onPress={() => openFlow('checkIn')} variant={variant} />;
}
