import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Badge,
  CallStaffButton,
  Card,
  Column,
  Divider,
  ItemSummary,
  QueryFallback,
} from '@/components/common';
import { SubmitButton } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { useToday } from '@/hooks/useWallClock';
import { type Pet, updatePet } from '@/services/api';

import { usePetForm } from '../hooks/usePetForm';
import { usePets } from '../hooks/usePets';
import { getGateErrors } from '../missingDetails';
import type { PetFieldName } from '../petText';

import { PetDetailField } from './PetDetailField';
import { PetPortrait } from './PetPortrait';

const TITLE_PREFIXES = ['One quick detail', 'Two quick details', 'Three quick details'];

export type MissingDetails = {
  petId: string;
  /** The fields that the server reported as missing. */
  fields: PetFieldName[];
  /** The name of the service or plan that requires them. */
  requiredBy: string;
};

type MissingDetailsGateProps = { requirements: MissingDetails[]; step: number; onComplete: () => void };

/** A whole step that takes each pet's missing details in turn. A flow renders it from a screen of its own. */
export function MissingDetailsGate({ requirements, step, onComplete }: MissingDetailsGateProps) {
  const petsQuery = usePets();
  const [index, setIndex] = useState(0);
  const requirement = requirements[index];
  const pet = petsQuery.data?.find(({ id }) => id === requirement?.petId);

  if (!requirement || !pet) {
    return (
      <StepScreen step={step} title="A few quick details">
        <QueryFallback query={petsQuery} skeletonCount={1} />
      </StepScreen>
    );
  }
  const onSaved = index === requirements.length - 1 ? onComplete : () => setIndex(index + 1);
  return <MissingDetailsForm key={index} onSaved={onSaved} pet={pet} requirement={requirement} step={step} />;
}

type MissingDetailsFormProps = { pet: Pet; requirement: MissingDetails; step: number; onSaved: () => void };

function MissingDetailsForm({
  pet,
  requirement: { fields, requiredBy },
  step,
  onSaved,
}: MissingDetailsFormProps) {
  const today = useToday();
  const form = usePetForm({
    pet,
    getFieldErrors: (details) => getGateErrors(details, fields, today),
    savePet: (details) => {
      const body = Object.fromEntries(fields.map((field) => [field, details[field]]));
      return updatePet({ path: { pet_id: pet.id }, body });
    },
    onSaved,
  });
  const remainingCount = getGateErrors(useWatch({ control: form.control }), fields, today).length;

  // A missing field that has a value is an expired date, which needs its explanation from the start.
  const showExpiredDates = useEffectEvent(
    () => void form.trigger(fields.filter((field) => pet[field] !== null)),
  );
  useEffect(() => showExpiredDates(), []);

  return (
    <StepScreen
      footer={<SubmitButton disabled={remainingCount > 0} form={form} label="Save and continue" />}
      hasUnsavedChanges={form.hasUnsavedChanges}
      step={step}
      subtitle={`We need ${fields.length === 1 ? 'this' : 'these'} for ${requiredBy}.`}
      title={`${TITLE_PREFIXES[fields.length - 1] ?? 'A few details'} for ${pet.name}`}
    >
      <Card>
        <Column gap="lg">
          <ItemSummary
            leading={<PetPortrait pet={pet} />}
            title={pet.name}
            trailing={
              remainingCount > 0 ? (
                <Badge label={`${remainingCount} of ${fields.length} left`} tone="warning" />
              ) : (
                <Badge icon="checkmark-circle" label="All set" tone="success" />
              )
            }
          />
          <Divider />
          {fields.map((field) => (
            <PetDetailField control={form.control} key={field} name={field} />
          ))}
        </Column>
      </Card>
      {remainingCount > 0 && <CallStaffButton size="compact" topic="pets" variant="link" />}
    </StepScreen>
  );
}
