import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, type IconName, ItemSummary, Row, Text, Touchable } from '@/components/common';
import { colors, radii, sizes, spacing, tones } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { getSetupChecklistOptions } from '@/services/api';

import { useIsManager } from '../hooks/useIsManager';

const STEPS = [
  { flag: 'hasOpeningHours', screen: 'OpeningHours', title: 'Set your hours', icon: 'time' },
  { flag: 'hasRooms', screen: 'Rooms', title: 'Add a room', icon: 'grid' },
  { flag: 'hasStaff', screen: 'Staff', title: 'Add your staff', icon: 'id-card' },
  { flag: 'hasServices', screen: 'Services', title: 'Add a service', icon: 'cut' },
] as const;

type SetupStepProps = { title: string; icon: IconName; isDone: boolean; onPress: () => void };

/** What a new location still needs. Only a manager sees it, and only until every step is done. */
export function SetupChecklist() {
  const navigation = useStackNavigation();
  const isManager = useIsManager();
  const { data: checklist } = useQuery({ ...getSetupChecklistOptions(), enabled: isManager });
  if (!isManager || !checklist || checklist.complete) return null;

  const doneCount = STEPS.filter(({ flag }) => checklist[flag]).length;
  return (
    <Card>
      <ItemSummary
        title="Get ready to open"
        trailing={<Badge label={`${doneCount} of ${STEPS.length} done`} tone="warning" />}
      />
      <Row align="stretch" gap="sm" wrap>
        {STEPS.map(({ flag, screen, title, icon }) => (
          <SetupStep
            icon={icon}
            isDone={checklist[flag]}
            key={flag}
            onPress={() => navigation.navigate(screen)}
            title={title}
          />
        ))}
      </Row>
    </Card>
  );
}

function SetupStep({ title, icon, isDone, onPress }: SetupStepProps) {
  const { isWide } = useScreenSize();
  const { fill, foreground } = isDone ? tones.success : tones.primary;
  return (
    <Touchable
      aria-label={isDone ? `${title}, done` : title}
      onPress={onPress}
      style={[styles.step, { backgroundColor: colors[fill], flexBasis: isWide ? '20%' : '40%' }]}
    >
      <Icon color={foreground} name={isDone ? 'checkmark-circle' : icon} />
      <Text color={foreground} style={styles.title} variant="caption" weight="bold">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  step: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
