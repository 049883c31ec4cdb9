import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, CallStaffButton, Card, IconTile, ItemSummary } from '@/components/common';
import { PinPad } from '@/components/form';
import { StepScreen } from '@/components/layout';
import { colors, spacing } from '@/constants';
import { usePinEntry } from '@/hooks/usePinEntry';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { type OwnerMatch, verifyOwner } from '@/services/api';

import { useOwnerSessionStart } from '../hooks/useOwnerSessionStart';

export function OwnerVerificationScreen({ route }: StaticScreenProps<{ match: OwnerMatch }>) {
  const { match } = route.params;
  const navigation = useStackNavigation();
  const startOwnerSession = useOwnerSessionStart();
  const entry = usePinEntry({
    maxLength: 4,
    onSubmit: async (lastFour) => {
      const { data } = await verifyOwner({ path: { owner_id: match.id }, body: { lastFour } });
      startOwnerSession(data);
    },
  });

  return (
    <StepScreen step={1} subtitle="Enter the last 4 digits of your phone number." title="Is this you?">
      <Card style={styles.match}>
        <ItemSummary
          leading={<IconTile icon="person" tone="plain" />}
          title={match.maskedName}
          titleVariant="heading"
          trailing={<Button label="Not me" onPress={navigation.goBack} size="compact" variant="link" />}
        />
      </Card>
      <PinPad entry={entry} label="Last 4 digits">
        {entry.isLocked && <CallStaffButton size="compact" topic="lookup" />}
      </PinPad>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.primarySoft, borderWidth: 0, paddingRight: spacing.xs },
});
