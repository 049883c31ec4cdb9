import cat from '@assets/images/species-cat.png';
import dog from '@assets/images/species-dog.png';
import other from '@assets/images/species-other.png';

export const speciesImages = { dog, cat, other };
