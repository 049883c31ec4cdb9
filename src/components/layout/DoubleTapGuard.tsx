import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Blocks touches on its parent just after it mounts. Consecutive steps have their main button in the same
 * position, so the second tap of a double tap would otherwise press the next step's.
 */
export function DoubleTapGuard() {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isBlocking) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} testID="double-tap-guard" />;
}
