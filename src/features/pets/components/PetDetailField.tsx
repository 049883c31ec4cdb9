import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { ChoiceField, DateTimeField, SelectField, TextField, YES_NO_OPTIONS } from '@/components/form';
import { useLocation } from '@/hooks/useLocation';
import { useToday } from '@/hooks/useWallClock';
import { getBreedSuggestionsOptions } from '@/services/api';

import type { PetForm } from '../hooks/usePetForm';
import type { PetFieldName } from '../petText';

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

type PetDetailFieldProps = Pick<PetForm, 'control'> & { name: PetFieldName };

/** The input for one optional pet field, shared by the pet form and the Missing Details Gate. */
export function PetDetailField(props: PetDetailFieldProps) {
  const { weightUnit } = useLocation();
  const today = useToday();

  switch (props.name) {
    case 'breed':
      return <BreedField control={props.control} />;
    case 'sex':
      return <ChoiceField {...props} clearable label="Sex" options={SEX_OPTIONS} />;
    case 'birthDate':
      return <DateTimeField {...props} clearable label="Birthday" maximumDate={today} />;
    case 'weightKg':
      return <TextField {...props} keyboardType="decimal-pad" label="Weight" suffix={weightUnit} />;
    case 'fixed':
      return <ChoiceField {...props} clearable label="Spayed or neutered?" options={YES_NO_OPTIONS} />;
    case 'rabiesExpiry':
      return <DateTimeField {...props} clearable label="Rabies vaccine expires" />;
    case 'vaccineExpiry':
      return <DateTimeField {...props} clearable label="Other vaccines expire" />;
    case 'notes':
      return (
        <TextField
          {...props}
          label="Notes"
          multiline
          placeholder="Allergies, fears, anything we should know"
        />
      );
  }
}

function BreedField({ control }: Pick<PetForm, 'control'>) {
  const species = useWatch({ control, name: 'species' });
  const { data: suggestions } = useQuery({ ...getBreedSuggestionsOptions(), staleTime: 'static' });
  const options = (suggestions?.[species] ?? []).map((breed) => ({ value: breed, label: breed }));
  return (
    <SelectField
      allowCustomValue
      control={control}
      label="Breed"
      name="breed"
      options={options}
      placeholder="Search breeds"
    />
  );
}
