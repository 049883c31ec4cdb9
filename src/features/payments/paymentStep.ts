import { ownerFlows } from '@/constants';
import { getSelectedFlow } from '@/stores/sessionStore';

/** Payment is the last step of every flow that has one. */
export function getPaymentStep(): number {
  return ownerFlows[getSelectedFlow()].stepCount;
}
