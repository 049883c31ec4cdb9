import { useState } from 'react';

import { Button, Notice } from '@/components/common';
import { PetFormSheet } from '@/features/admin/owners/components/PetFormSheet';
import { petFieldLabels, type PetFieldName } from '@/features/pets/petText';
import type { Pet } from '@/services/api';

export function MissingDetailsNotice({ pet, fields }: { pet: Pet; fields: PetFieldName[] }) {
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  // A missing field that has a value is an expired date.
  const labels = fields.map((field) => petFieldLabels[field] + (pet[field] === null ? '' : ' (expired)'));

  return (
    <>
      <Notice
        action={
          <Button label="Fill in" onPress={() => setIsEditing(true)} size="compact" variant="outline" />
        }
        message={labels.join(', ')}
        title="Details missing"
        tone="warning"
      />
      {isEditing && (
        <PetFormSheet onClose={closeSheet} onSaved={closeSheet} ownerId={pet.ownerId} pet={pet} />
      )}
    </>
  );
}
