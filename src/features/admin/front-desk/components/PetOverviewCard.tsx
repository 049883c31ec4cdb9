import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps, Card, Column, ItemSummary, Notice, Row, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { appointmentBadges } from '@/features/admin/appointmentBadges';
import { useScheduleFormatters } from '@/features/admin/hooks/useScheduleFormatters';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { describePet } from '@/features/pets/petText';
import { formatWeight } from '@/features/pets/weight';
import { useLocation } from '@/hooks/useLocation';
import { useToday } from '@/hooks/useWallClock';
import type { BoardCardDetails, BoardVisit } from '@/services/api';
import { joinDetails } from '@/utils/text';

import { MissingDetailsNotice } from './MissingDetailsNotice';

const READY_BADGE: BadgeProps = { label: 'Ready for pick-up', tone: 'success', icon: 'checkmark-circle' };

function getStatusBadge({ appointment, visit }: BoardCardDetails): BadgeProps {
  if (visit?.status === 'closed') return appointmentBadges.checked_out;
  if (visit?.readyAt) return READY_BADGE;
  return appointmentBadges[appointment?.status ?? 'checked_in'];
}

export function PetOverviewCard({ details }: { details: BoardCardDetails }) {
  const { pet, appointment, visit, missingFields } = details;
  const { weightUnit } = useLocation();
  const today = useToday();
  const weight = pet.weightKg && formatWeight(pet.weightKg, weightUnit);

  return (
    <Card>
      <ItemSummary
        leading={<PetPortrait pet={pet} size={64} />}
        subtitle={joinDetails(describePet(pet, today), weight)}
        title={pet.name}
        titleVariant="heading"
      />
      <Row gap="sm" wrap>
        <Badge {...getStatusBadge(details)} />
        {appointment?.source === 'walkin' && <Badge icon="walk" label="Walk-in" tone="pink" />}
        {visit?.planName ? <Badge icon="ribbon" label={visit.planName} tone="purple" /> : null}
      </Row>
      {visit && <VisitProgress visit={visit} />}
      {pet.notes ? (
        <Column gap="none" style={styles.notes}>
          <Text color="warning" variant="badge">
            Notes
          </Text>
          <Text>{pet.notes}</Text>
        </Column>
      ) : null}
      {missingFields.length > 0 && !pet.archived && <MissingDetailsNotice fields={missingFields} pet={pet} />}
    </Card>
  );
}

function VisitProgress({ visit }: { visit: BoardVisit }) {
  const { formatRelativeTime } = useScheduleFormatters();
  const isAwaitingPickUp = visit.status === 'open' && visit.readyAt !== null;
  return (
    <>
      <Text color="textMuted" variant="caption">
        {joinDetails(
          `Checked in ${formatRelativeTime(visit.checkedInAt)}`,
          visit.readyAt && `Ready ${formatRelativeTime(visit.readyAt)}`,
          visit.checkedOutAt && `Left ${formatRelativeTime(visit.checkedOutAt)}`,
        )}
      </Text>
      {isAwaitingPickUp && visit.ownerEmailed && (
        <Notice message="We've e-mailed the owner." tone="success" />
      )}
      {isAwaitingPickUp && !visit.ownerEmailed && (
        <Notice announce message="We had no e-mail address for the owner. Please call them." tone="warning" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: {
    backgroundColor: colors.selectedBackground,
    borderRadius: radii.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
