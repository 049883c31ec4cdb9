import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card, ItemSummary, Row, Text } from '@/components/common';
import { radii, spacing } from '@/constants';
import { PetPortrait } from '@/features/pets/components/PetPortrait';
import type { ExpectedCard, HereCard, ReadyCard } from '@/services/api';

type BoardCardFrameProps = PropsWithChildren<{
  card: ExpectedCard | HereCard | ReadyCard;
  subtitle: string;
  caption: string;
  onPress: () => void;
}>;

/** The frame of a pet's card on the Today board. `children` are its badges. */
export function BoardCardFrame({ card, subtitle, caption, onPress, children }: BoardCardFrameProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ItemSummary leading={<PetPortrait pet={card} size={44} />} subtitle={subtitle} title={card.petName} />
      <Row gap="xs" wrap>
        <Text color="textMuted" style={styles.caption} variant="caption">
          {caption}
        </Text>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.button, gap: spacing.sm, padding: 14 },
  // Yoga gives a lone child that grows and shrinks a basis of 0, so with `flexShrink` no badge would wrap.
  caption: { flexGrow: 1, maxWidth: '100%' },
});
