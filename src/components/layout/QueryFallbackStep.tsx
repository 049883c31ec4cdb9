import type { UseQueryResult } from '@tanstack/react-query';

import { CallStaffButton, QueryFallback } from '@/components/common';
import type { StaffAlertInput } from '@/services/api';

import { StepScreen } from './StepScreen';

type QueryFallbackStepProps = StaffAlertInput & {
  title: string;
  step: number;
  query: UseQueryResult<unknown, unknown>;
  skeletonCount?: number;
};

/** Replaces a kiosk step while its `query` has no data. After a failure, it offers Call staff. */
export function QueryFallbackStep({ title, step, topic, query, skeletonCount }: QueryFallbackStepProps) {
  return (
    <StepScreen footer={query.isError && <CallStaffButton topic={topic} />} step={step} title={title}>
      <QueryFallback query={query} skeletonCount={skeletonCount} />
    </StepScreen>
  );
}
