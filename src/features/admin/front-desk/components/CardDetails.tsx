import type { UseQueryResult } from '@tanstack/react-query';

import { Card, ErrorNotice, QueryContent, Section } from '@/components/common';
import { AdminScreen } from '@/components/layout';
import { AnswerList } from '@/features/admin/components/AnswerList';
import { ChangeHistory } from '@/features/admin/components/ChangeHistory';
import { SplitColumns } from '@/features/admin/components/SplitColumns';
import { PetPhotosSection } from '@/features/pets/components/PetPhotosSection';
import type { BoardCardDetails } from '@/services/api';

import { usePrimaryCardAction } from '../hooks/usePrimaryCardAction';

import { BoardOwnerSection } from './BoardOwnerSection';
import { ChargesSection } from './ChargesSection';
import { PetOverviewCard } from './PetOverviewCard';
import { ScheduleSection } from './ScheduleSection';

type CardDetailsProps = { title: string; query: UseQueryResult<BoardCardDetails> };

/** The whole screen behind a card of the Today board, whether it is an appointment or a visit. */
export function CardDetails({ title, query }: CardDetailsProps) {
  const { button, error } = usePrimaryCardAction(query.data);
  return (
    <AdminScreen footer={error ? <ErrorNotice error={error} /> : null} primaryAction={button} title={title}>
      <QueryContent query={query}>
        {(details) => (
          <SplitColumns
            left={<VisitSections details={details} />}
            right={<RecordSections details={details} />}
          />
        )}
      </QueryContent>
    </AdminScreen>
  );
}

function VisitSections({ details }: { details: BoardCardDetails }) {
  const { appointment, visit, owner } = details;
  return (
    <>
      <PetOverviewCard details={details} />
      {visit && visit.answers.length > 0 && (
        <Section title="Answers at check-in">
          <Card>
            <AnswerList answers={visit.answers} />
          </Card>
        </Section>
      )}
      {appointment && <ScheduleSection appointment={appointment} owner={owner} />}
      {visit?.quote && <ChargesSection quote={visit.quote} visit={visit} />}
    </>
  );
}

function RecordSections({ details }: { details: BoardCardDetails }) {
  return (
    <>
      <BoardOwnerSection owner={details.owner} />
      {!details.pet.archived && <PetPhotosSection forStaff pet={details.pet} />}
      <ChangeHistory entries={details.changes} />
    </>
  );
}
