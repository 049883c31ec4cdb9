import type { PropsWithChildren } from 'react';

import { Button, Card, Divider, LabeledValue, Section } from '@/components/common';
import { petFieldLabels, type PetFieldName } from '@/features/pets/petText';

type OverviewSectionProps = PropsWithChildren<{
  requiredPetFields: PetFieldName[];
  editLabel: string;
  onEdit: () => void;
}>;

/** The card of a service or plan. `children` are its summary. */
export function OverviewSection({ requiredPetFields, editLabel, onEdit, children }: OverviewSectionProps) {
  const fieldLabels = requiredPetFields.map((field) => petFieldLabels[field]);
  return (
    <Section title="Overview">
      <Card>
        {children}
        <Divider />
        <LabeledValue label="Required pet details" value={fieldLabels.join(', ') || 'None'} />
        <Button icon="create-outline" label={editLabel} onPress={onEdit} size="compact" variant="soft" />
      </Card>
    </Section>
  );
}
