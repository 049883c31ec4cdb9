import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';

type TileAppearance = { icon: IconName; tone: Tone };

const appearancesByRoomType = new Map<string, TileAppearance>([
  ['table', { icon: 'cut', tone: 'pink' }],
  ['tub', { icon: 'water', tone: 'primary' }],
  ['playroom', { icon: 'tennisball', tone: 'success' }],
  ['kennel', { icon: 'bed', tone: 'purple' }],
]);

export const SUGGESTED_ROOM_TYPES = [...appearancesByRoomType.keys()];
export const SUGGESTED_SKILL_TAGS = ['grooming', 'bathing', 'nails'];

export function getRoomTypeAppearance(roomType: string): TileAppearance {
  return appearancesByRoomType.get(roomType) ?? { icon: 'paw', tone: 'warning' };
}

/** Formats a skill tag or room type, which the server stores in lower case, as in "Hand stripping". */
export function formatTag(tag: string): string {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}
