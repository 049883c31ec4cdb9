import type { QrScannerProps } from '@/adapters/types';
import { Icon } from '@/components/common';
import { colors, radii, sizes, spacing, textStyles } from '@/constants';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

/** Reports the typed text as a scanned code on Enter. */
export function QrScanner({ onScan }: QrScannerProps) {
  const [text, setText] = useState('');

  function submitText() {
    if (text) onScan(text);
    setText('');
  }

  return (
    <View style={styles.panel}>
      <Icon color="accent" name="qr-code-outline" size={64} />
      <TextInput
        aria-label="QR code text"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={submitText}
        placeholder="QR code text"
        placeholderTextColor={colors.controlBorder}
        style={styles.input}
        value={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: colors.text,
    gap: spacing.md,
    justifyContent: 'center',
  },
  input: {
    ...textStyles.caption,
    backgroundColor: colors.onPrimaryOverlay,
    borderRadius: radii.input,
    color: colors.surface,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    textAlign: 'center',
    width: '54%',
  },
});
