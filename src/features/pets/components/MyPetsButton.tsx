import { Button, type ButtonProps } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function MyPetsButton({ size = 'compact', variant = 'soft' }: Pick<ButtonProps, 'size' | 'variant'>) {
  const navigation = useStackNavigation();
  return (
    <Button
      icon="paw"
      label="My pets"
      onPress={() => navigation.navigate('PetList')}
      size={size}
      variant={variant}
    />
  );
}
