import { Image, StyleSheet } from 'react-native';

import { usePetPhoto } from '../hooks/usePetPhoto';

/** Covers its parent with a photo once that has loaded. */
export function PhotoOverlay({ photoId }: { photoId: string }) {
  const { data: photo } = usePetPhoto(photoId);
  return photo ? <Image aria-hidden source={{ uri: photo.dataUri }} style={StyleSheet.absoluteFill} /> : null;
}
