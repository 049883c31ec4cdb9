import type { StaticScreenProps } from '@react-navigation/native';

import type { PetSummary } from '@/services/api';

import { ServiceStep } from '../components/ServiceStep';

export function WalkInServiceScreen({ route }: StaticScreenProps<{ pet: PetSummary }>) {
  return <ServiceStep pet={route.params.pet} />;
}
