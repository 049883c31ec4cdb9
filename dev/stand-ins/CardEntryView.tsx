import type { CardEntryViewProps } from '@/adapters/types';
import type { CSSProperties } from 'react';

/** Never calls `onError`: a browser does not report the load errors of a cross-origin frame. */
export function CardEntryView({ url }: CardEntryViewProps) {
  return <iframe src={url} style={frameStyle} title="Card entry" />;
}

const frameStyle: CSSProperties = { border: 0, flex: 1, minHeight: 0, width: '100%' };
