import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';

import { Text } from './Text';

type InitialsProps = { name: string; size?: number };

export function Initials({ name, size = 48 }: InitialsProps) {
  const initials = name.split(' ', 2).map((word) => [...word][0]);
  return (
    <View aria-hidden style={[styles.circle, { height: size, width: size }]}>
      <Text
        allowFontScaling={false}
        color="primary"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        weight="bold"
      >
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.pill,
    justifyContent: 'center',
  },
});
