import { type OwnerFlow, ownerFlows } from '@/constants';
import { selectFlow } from '@/stores/sessionStore';

import { useStackNavigation } from './useStackNavigation';

/** Returns a function that takes the identified owner to the start of a flow, with only Home behind it. */
export function useOpenFlow(): (flow: OwnerFlow) => void {
  const navigation = useStackNavigation();
  return (flow) => {
    selectFlow(flow);
    const homeKey = navigation.getState().routes[0]?.key;
    navigation.reset({
      index: 1,
      routes: [{ name: 'Home', key: homeKey }, { name: ownerFlows[flow].firstScreen }],
    });
  };
}
