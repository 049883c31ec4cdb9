import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants';

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.border, height: 1 },
});
