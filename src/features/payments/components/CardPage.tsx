import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { CardEntryViewProps } from '@/adapters/types';
import { spacing } from '@/constants';
import { useIdlePause } from '@/hooks/useIdlePause';
import { useAdapters } from '@/providers/AdaptersContext';

/** The gateway's card form. The app cannot observe typing in it, so it pauses the idle timer. */
export function CardPage(props: CardEntryViewProps) {
  const { CardEntryView } = useAdapters();
  useIdlePause(true);
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.page}>
      <CardEntryView {...props} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // The page brings its own padding.
  page: { flex: 1, marginHorizontal: -spacing.screen, marginTop: -spacing.md },
});
