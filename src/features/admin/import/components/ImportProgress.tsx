import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Column, ErrorNotice, IconTile, Text } from '@/components/common';
import { colors, radii, spacing } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { ImportJob } from '../hooks/useImportJob';

import { ImportFrame } from './ImportFrame';

const phases = {
  preview: {
    icon: 'search',
    title: 'Checking your file',
    message: 'Nothing is added until you confirm the preview.',
  },
  import: {
    icon: 'people',
    title: 'Adding your customers',
    message: 'The import carries on even if you leave this screen.',
  },
} as const;

export function ImportProgress({ job }: { job: ImportJob }) {
  const { status, progressPercent } = job.ownerImport;
  const { icon, title, message } = phases[status === 'importing' ? 'import' : 'preview'];
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${progressPercent}%`) }));
  useAnnouncement(title);

  return (
    <ImportFrame ownerImport={job.ownerImport}>
      <Column gap="screen" style={styles.content}>
        <Column gap="xs" style={styles.heading}>
          <IconTile icon={icon} size={84} tone="plain" />
          <Text align="center" aria-level={2} role="heading" style={styles.title} variant="title">
            {title}
          </Text>
          <Text align="center" color="textMuted">
            {message}
          </Text>
        </Column>
        <Column
          accessible
          aria-label={title}
          aria-valuemax={100}
          aria-valuemin={0}
          aria-valuenow={progressPercent}
          gap="sm"
          role="progressbar"
        >
          <View style={styles.track}>
            <Animated.View style={[styles.bar, widthStyle]} />
          </View>
          <Text align="center" color="primary" variant="label">
            {progressPercent}%
          </Text>
        </Column>
        <ErrorNotice
          error={job.error}
          onRetry={status === 'uploaded' ? () => job.startPreview({}) : undefined}
        />
      </Column>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: 480,
    paddingBottom: 72,
    width: '100%',
  },
  heading: { alignItems: 'center' },
  title: { marginTop: spacing.md },
  track: { backgroundColor: colors.border, borderRadius: radii.pill, overflow: 'hidden' },
  bar: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 12 },
});
