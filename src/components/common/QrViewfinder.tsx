import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors, radii } from '@/constants';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useAdapters } from '@/providers/AdaptersContext';
import { recordActivity } from '@/stores/idleStore';

import { Notice } from './Notice';

/** The same code counts as a new scan once it has been out of view for this long. */
const RESCAN_GAP_MS = 2_000;
const CORNERS_PATH = 'M14 30v-8q0-8 8-8h8 M70 14h8q8 0 8 8v8 M86 70v8q0 8-8 8h-8 M30 86h-8q-8 0-8-8v-8';

type QrViewfinderProps = {
  /** Called once each time a code is presented. */
  onScan: (text: string) => void;
  /** Shows a spinner and ignores codes. */
  busy?: boolean;
};

/** A framed camera view for QR codes. Render it only with the camera permission granted. */
export function QrViewfinder({ onScan, busy = false }: QrViewfinderProps) {
  const { QrScanner } = useAdapters();
  const { isShort } = useScreenSize();
  const lastFrame = useRef({ text: '', time: 0 });
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function handleFrame(text: string) {
    const isRepeat = text === lastFrame.current.text && Date.now() - lastFrame.current.time < RESCAN_GAP_MS;
    if (busy && !isRepeat) return;
    lastFrame.current = { text, time: Date.now() };
    if (isRepeat) return;
    recordActivity();
    onScan(text);
  }

  if (hasCameraFailed)
    return <Notice announce message="The camera isn't working right now." tone="warning" />;
  return (
    <View style={[styles.container, { maxWidth: isShort ? 240 : 340 }]}>
      <View style={styles.frame}>
        <QrScanner onError={() => setHasCameraFailed(true)} onScan={handleFrame} />
        <View aria-hidden style={styles.overlay}>
          <Svg style={StyleSheet.absoluteFill} viewBox="0 0 100 100">
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colors.surface}
              strokeLinecap="round"
              strokeWidth={1.6}
            />
          </Svg>
          {busy && <ActivityIndicator color={colors.surface} size="large" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga applies `aspectRatio` before `maxWidth`, so one view with both would not be square.
  container: { alignSelf: 'center', width: '100%' },
  frame: { aspectRatio: 1, backgroundColor: colors.text, borderRadius: radii.sheet, overflow: 'hidden' },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
