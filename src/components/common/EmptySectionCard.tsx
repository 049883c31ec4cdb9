import type { Tone } from '@/constants';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ItemSummary } from './ItemSummary';
import { Text } from './Text';

type EmptySectionCardProps = { message: string; heading?: { title: string; icon: IconName; tone?: Tone } };

/** The empty state of one section of a screen. */
export function EmptySectionCard({ message, heading }: EmptySectionCardProps) {
  return (
    <Card>
      {heading ? (
        <ItemSummary
          leading={<IconTile icon={heading.icon} tone={heading.tone} />}
          subtitle={message}
          title={heading.title}
        />
      ) : (
        <Text color="textMuted">{message}</Text>
      )}
    </Card>
  );
}
