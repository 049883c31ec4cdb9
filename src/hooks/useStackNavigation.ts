import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The params of every screen, inferred in `navigation/stacks.tsx` from the screens' own props. */
export type RouteParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export function useStackNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Returns the position of the calling screen in its stack, from 0. */
export function useStackIndex(): number {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes.findIndex((route) => route.key === key));
}
