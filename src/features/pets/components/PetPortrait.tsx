import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants';
import { getPetPhotoOptions, type PetSummary } from '@/services/api';

import { speciesImages } from '../speciesImages';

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
      {pet.photoId ? <PortraitPhoto photoId={pet.photoId} /> : null}
    </View>
  );
}

/** A data URI keeps the photo out of the image cache on disk. */
function PortraitPhoto({ photoId }: { photoId: string }) {
  const { data: photo } = useQuery({
    ...getPetPhotoOptions({ path: { photo_id: photoId } }),
    staleTime: 'static',
  });
  return photo ? <Image source={{ uri: photo.dataUri }} style={StyleSheet.absoluteFill} /> : null;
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
