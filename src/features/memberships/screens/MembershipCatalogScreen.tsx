import { StepScreen } from '@/components/layout';

export function MembershipCatalogScreen() {
  return <StepScreen title="MembershipCatalog" />;
}
