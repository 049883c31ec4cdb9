import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getVisitCardDetailsOptions } from '@/services/api';

import { CardDetails } from '../components/CardDetails';

export function VisitDetailsScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const detailsQuery = useQuery(getVisitCardDetailsOptions({ path: { visit_id: route.params.visitId } }));
  return <CardDetails query={detailsQuery} title="Visit" />;
}
