import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';

import { ChoiceCard, Icon, Row, Text } from '@/components/common';
import { spacing } from '@/constants';
import { zPetInput } from '@/services/api';

import type { PetForm } from '../hooks/usePetForm';
import { speciesLabels } from '../petText';
import { speciesImages } from '../speciesImages';

export function SpeciesField({ control }: Pick<PetForm, 'control'>) {
  const { field } = useController({ control, name: 'species' });
  return (
    <Row align="stretch" aria-label="Kind of pet" role="radiogroup">
      {zPetInput.shape.species.options.map((species) => {
        const isSelected = field.value === species;
        return (
          <ChoiceCard
            key={species}
            onPress={() => field.onChange(species)}
            role="radio"
            selected={isSelected}
            style={styles.card}
          >
            <Image aria-hidden source={speciesImages[species]} style={styles.image} />
            <Row gap="xs">
              {isSelected && <Icon color="primary" name="checkmark" size={16} />}
              <Text color={isSelected ? 'primary' : 'text'} weight="bold">
                {speciesLabels[species]}
              </Text>
            </Row>
          </ChoiceCard>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flex: 1,
    gap: 0,
    justifyContent: 'center',
    minHeight: 120,
    padding: spacing.xs,
  },
  image: { height: 76, width: 76 },
});
