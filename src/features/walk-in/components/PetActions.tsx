import { Column, Row } from '@/components/common';
import { MyPetsButton } from '@/features/pets/components/MyPetsButton';

import { AddPetButton } from './AddPetButton';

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
