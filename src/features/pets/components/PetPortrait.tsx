import { Image, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';
import type { PetSummary } from '@/services/api';

import { speciesImages } from '../speciesImages';

import { PhotoOverlay } from './PhotoOverlay';

type PetPortraitProps = {
  pet: Pick<PetSummary, 'species' | 'photoId'>;
  size?: number;
  /** Draws a white circle, for a selected card. */
  selected?: boolean;
};

/** The pet's photo, or the art of its species. */
export function PetPortrait({ pet, size = 48, selected = false }: PetPortraitProps) {
  return (
    <View aria-hidden style={[styles.circle, selected && styles.selected, { height: size, width: size }]}>
      <Image source={speciesImages[pet.species]} style={styles.art} />
      {pet.photoId ? <PhotoOverlay photoId={pet.photoId} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    backgroundColor: colors.primarySoft,
    borderRadius: radii.pill,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.surface },
  art: { height: '84%', width: '84%' },
});
