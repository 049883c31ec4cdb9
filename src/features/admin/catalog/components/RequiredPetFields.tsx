import { Column, Text } from '@/components/common';
import { petFieldLabels, type PetFieldName } from '@/features/pets/petText';

export function RequiredPetFields({ fields }: { fields: PetFieldName[] }) {
  return (
    <Column gap="none">
      <Text color="textMuted" variant="caption">
        Required pet details
      </Text>
      <Text weight="medium">{fields.map((field) => petFieldLabels[field]).join(', ') || 'None'}</Text>
    </Column>
  );
}
