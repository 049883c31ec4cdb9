import { Badge, Column, ListGroup, ListRow, Row, Section, Text } from '@/components/common';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { speciesLabels } from '@/features/pets/petText';
import { formatWeight } from '@/features/pets/weight';
import { useLocation } from '@/hooks/useLocation';
import type { ImportSampleOwner, ImportSamplePet } from '@/services/api';
import { formatDate } from '@/utils/dates';
import { formatPhone } from '@/utils/phones';
import { joinDetails } from '@/utils/text';

export function SampleOwners({ owners }: { owners: ImportSampleOwner[] }) {
  const { country } = useLocation();
  if (owners.length === 0) return null;
  return (
    <Section title="A sample of what will be added">
      <ListGroup>
        {owners.map((owner) => (
          <ListRow
            key={owner.phone}
            subtitle={joinDetails(formatPhone(owner.phone, country), owner.email ?? 'No e-mail')}
            title={owner.fullName}
            trailing={!owner.isNew && <Badge label="Pets only" />}
          >
            {owner.newPets.map((pet, index) => (
              <SamplePet key={index} pet={pet} />
            ))}
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}

function SamplePet({ pet }: { pet: ImportSamplePet }) {
  const { weightUnit } = useLocation();
  const { name, species, breed, birthDate, weightKg, rabiesExpiry } = pet;
  return (
    <Row>
      <PetPortrait pet={{ species, photoId: null }} size={40} />
      <Column fill gap="none">
        <Text variant="caption" weight="bold">
          {name}
        </Text>
        <Text color="textMuted" variant="caption">
          {joinDetails(
            breed ?? speciesLabels[species],
            weightKg && formatWeight(weightKg, weightUnit),
            birthDate && `Born ${formatDate(birthDate)}`,
            rabiesExpiry && `Rabies vaccine until ${formatDate(rabiesExpiry)}`,
          )}
        </Text>
      </Column>
    </Row>
  );
}
