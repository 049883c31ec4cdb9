import type { PropsWithChildren, ReactNode } from 'react';

import { Badge, ListGroup, ListRow, Row } from '@/components/common';
import { ConfirmationScreen } from '@/components/layout';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import { useFormatters } from '@/hooks/useFormatters';
import type { Visit } from '@/services/api';
import { formatNameList } from '@/utils/text';

import { describeAssignment } from '../assignmentText';

import { LabeledTime } from './LabeledTime';

type VisitConfirmationProps = PropsWithChildren<{
  visits: Visit[];
  /** Part of the check-in failed, which `children` explain. */
  isPartial?: boolean;
  actions?: ReactNode;
}>;

/** The last screen of a check-in or a walk-in. */
export function VisitConfirmation({ visits, isPartial = false, actions, children }: VisitConfirmationProps) {
  const petNames = [...new Set(visits.map(({ pet }) => pet.name))];
  const partialTitle = `${formatNameList(petNames)} ${petNames.length === 1 ? 'is' : 'are'} checked in`;
  const hasReadyTime = visits.some(({ estimatedReadyAt }) => estimatedReadyAt !== null);

  return (
    <ConfirmationScreen
      actions={actions}
      autoReturn={!isPartial}
      message={hasReadyTime ? "We'll e-mail you when they're ready." : "We'll take good care of them."}
      title={isPartial ? partialTitle : "You're all checked in!"}
    >
      {children}
      <ListGroup>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </ListGroup>
    </ConfirmationScreen>
  );
}

function VisitRow({ visit }: { visit: Visit }) {
  const { formatTime } = useFormatters();
  const { appointment, pet, planName } = visit;
  return (
    <ListRow
      leading={<PetPortrait pet={pet} />}
      subtitle={appointment ? describeAssignment(appointment) : planName}
      title={pet.name}
      trailing={<PickUpTime visit={visit} />}
    >
      {appointment && (
        <Row gap="sm" wrap>
          <Badge label={`${appointment.service.name} at ${formatTime(appointment.start)}`} />
          {appointment.addOns.map(({ id, name }) => (
            <Badge icon="sparkles" key={id} label={name} tone="pink" />
          ))}
        </Row>
      )}
    </ListRow>
  );
}

function PickUpTime({ visit: { estimatedReadyAt, pickUpBy } }: { visit: Visit }) {
  if (estimatedReadyAt) return <LabeledTime label="Ready around" time={estimatedReadyAt} />;
  return pickUpBy ? <LabeledTime label="Pick up by" time={pickUpBy} /> : null;
}
