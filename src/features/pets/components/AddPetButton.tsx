import { Button, type ButtonProps } from '@/components/common';
import { useStackNavigation } from '@/hooks/useStackNavigation';

export function AddPetButton({ size = 'compact', variant = 'soft' }: Pick<ButtonProps, 'size' | 'variant'>) {
  const navigation = useStackNavigation();
  return (
    <Button
      icon="add"
      label="Add a pet"
      onPress={() => navigation.navigate('PetEditor', {})}
      size={size}
      variant={variant}
    />
  );
}
