import type { ReactNode } from 'react';

import { ChoiceCard, type ChoiceCardProps } from './Card';
import { CheckMark } from './CheckMark';
import { ItemSummary, type ItemSummaryProps } from './ItemSummary';

type CheckMarkCardProps = ChoiceCardProps &
  ItemSummaryProps & {
    /** Replaces the check mark. */
    indicator?: ReactNode;
  };

/** A `ChoiceCard` whose first line is a summary that ends in a check mark, with `children` under it. */
export function CheckMarkCard({
  title,
  titleVariant,
  subtitle,
  leading,
  trailing,
  indicator,
  children,
  ...cardProps
}: CheckMarkCardProps) {
  return (
    <ChoiceCard {...cardProps}>
      <ItemSummary
        leading={leading}
        subtitle={subtitle}
        title={title}
        titleVariant={titleVariant}
        trailing={
          <>
            {trailing}
            {indicator ?? <CheckMark checked={cardProps.selected} />}
          </>
        }
      />
      {children}
    </ChoiceCard>
  );
}
