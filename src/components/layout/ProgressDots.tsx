import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';

type ProgressDotsProps = { step: number; stepCount: number };

export function ProgressDots({ step, stepCount }: ProgressDotsProps) {
  const stepNumbers = Array.from({ length: stepCount }, (_, index) => index + 1);
  return (
    <View accessible aria-label={`Step ${step} of ${stepCount}`} role="img" style={styles.track}>
      {stepNumbers.map((stepNumber) => (
        <Fragment key={stepNumber}>
          {stepNumber > 1 && <View style={[styles.line, stepNumber <= step && styles.completed]} />}
          <View
            style={[styles.dot, stepNumber < step && styles.completed, stepNumber === step && styles.current]}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center', flexDirection: 'row' },
  dot: { backgroundColor: colors.border, borderRadius: radii.pill, height: 14, width: 14 },
  line: { backgroundColor: colors.border, height: 4, width: 26 },
  completed: { backgroundColor: colors.accent },
  current: { backgroundColor: colors.primary },
});
