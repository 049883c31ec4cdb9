import { useMutation } from '@tanstack/react-query';

import { Badge, Button, Card, ErrorNotice, LabeledValue, Row } from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useWallClock';
import { type Pet, verifyPetVaccinesMutation } from '@/services/api';
import { formatDate } from '@/utils/dates';

import { petFieldLabels } from '../petText';

export function VaccineVerificationCard({ pet }: { pet: Pet }) {
  const { rabiesExpiry, vaccineExpiry, vaccinesVerifiedAt } = pet;
  const { formatDateTime } = useFormatters();
  const verifyVaccines = useMutation(verifyPetVaccinesMutation());

  return (
    <Card>
      <Row align="flex-start">
        <ExpiryDate date={rabiesExpiry} label={petFieldLabels.rabiesExpiry} />
        <ExpiryDate date={vaccineExpiry} label={petFieldLabels.vaccineExpiry} />
      </Row>
      <ErrorNotice error={verifyVaccines.error} />
      {vaccinesVerifiedAt !== null && (
        <Row>
          <Badge
            icon="shield-checkmark"
            label={`Verified ${formatDateTime(vaccinesVerifiedAt)}`}
            tone="success"
          />
        </Row>
      )}
      {vaccinesVerifiedAt === null && (rabiesExpiry ?? vaccineExpiry) !== null && (
        <Button
          icon="shield-checkmark-outline"
          label="Mark dates verified"
          loading={verifyVaccines.isPending}
          onPress={() =>
            verifyVaccines.mutate({ path: { pet_id: pet.id }, body: { rabiesExpiry, vaccineExpiry } })
          }
          size="compact"
          variant="soft"
        />
      )}
    </Card>
  );
}

function ExpiryDate({ label, date }: { label: string; date: string | null }) {
  const today = useToday();
  const isExpired = date !== null && date < today;
  return (
    <LabeledValue
      color={isExpired ? 'error' : 'text'}
      fill
      label={label}
      value={date ? `${isExpired ? 'Expired' : 'Until'} ${formatDate(date)}` : 'No date yet'}
    />
  );
}
