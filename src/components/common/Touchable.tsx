import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { recordActivity } from '@/stores/idleStore';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button unless `role` says otherwise, with press feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  function handlePress(event: GestureResponderEvent) {
    // TalkBack and hardware keyboards press without the touch that `AppNavigator` observes.
    recordActivity();
    onPress?.(event);
  }

  return (
    <Pressable
      onPress={handlePress}
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.985 }] },
});
