import { StyleSheet } from 'react-native';

import { Card, ItemSummary } from '@/components/common';
import { colors } from '@/constants';
import { describeAssignment } from '@/features/check-in/assignmentText';
import { LabeledTime } from '@/features/check-in/components/LabeledTime';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import type { WalkInSlot } from '@/services/api';
import { formatDuration } from '@/utils/dates';

import type { WalkInDraft } from '../walkInSteps';

/** The chosen service, and once `slot` is known, when, where and with whom it starts. */
export function SlotCard({ draft: { pet, option }, slot }: { draft: WalkInDraft; slot?: WalkInSlot }) {
  return (
    <Card style={styles.card}>
      <ItemSummary
        leading={<PetPortrait pet={pet} selected />}
        subtitle={slot ? describeAssignment(slot) : formatDuration(option.service.durationMin)}
        title={option.service.name}
        trailing={slot && <LabeledTime label="Starts at" time={slot.start} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.primarySoft, borderColor: colors.primarySoft },
});
