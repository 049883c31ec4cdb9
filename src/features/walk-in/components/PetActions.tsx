import { Column, Row } from '@/components/common';
import { AddPetButton } from '@/features/pets/components/AddPetButton';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';

export function PetActions() {
  return (
    <Row>
      <Column fill>
        <AddPetButton />
      </Column>
      <Column fill>
        <MyPetsButton />
      </Column>
    </Row>
  );
}
