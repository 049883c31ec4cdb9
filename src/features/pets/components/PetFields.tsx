import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/common';
import { TextField } from '@/components/form';

import type { PetForm } from '../hooks/usePetForm';

import { PetDetailField } from './PetDetailField';
import { SpeciesField } from './SpeciesField';

export function PetFields({ control }: Pick<PetForm, 'control'>) {
  return (
    <Column gap="lg">
      <SpeciesField control={control} />
      <TextField autoCapitalize="words" control={control} label="Name" name="name" />
      <PetDetailField control={control} name="breed" />
      <PetDetailField control={control} name="sex" />
      <Row align="flex-start">
        <View style={styles.birthDate}>
          <PetDetailField control={control} name="birthDate" />
        </View>
        <View style={styles.weight}>
          <PetDetailField control={control} name="weightKg" />
        </View>
      </Row>
      <PetDetailField control={control} name="fixed" />
      <PetDetailField control={control} name="rabiesExpiry" />
      <PetDetailField control={control} name="vaccineExpiry" />
      <PetDetailField control={control} name="notes" />
    </Column>
  );
}

const styles = StyleSheet.create({
  birthDate: { flex: 4 },
  weight: { flex: 3 },
});
