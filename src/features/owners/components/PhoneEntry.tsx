import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { Keypad } from '@/components/form';
import { colors, spacing } from '@/constants';
import { useLocation } from '@/hooks/useLocation';
import { formatPartialPhone } from '@/utils/phones';

/** E.164 allows 15 digits. */
const PARTIAL_PHONE_PATTERN = /^\+?\d{0,15}$/;

type PhoneEntryProps = PropsWithChildren<{ phone: string; onChange: (phone: string) => void }>;

/** The number as typed so far, then `children`, over a keypad. */
export function PhoneEntry({ phone, onChange, children }: PhoneEntryProps) {
  const formattedPhone = formatPartialPhone(phone, useLocation().country);

  function handleChange(nextPhone: string) {
    if (PARTIAL_PHONE_PATTERN.test(nextPhone)) onChange(nextPhone);
  }

  return (
    <>
      <View style={styles.display}>
        <View accessible aria-label={`Phone number ${formattedPhone}`} role="group" style={styles.number}>
          <Text maxFontSizeMultiplier={1} variant={formattedPhone.length > 15 ? 'title' : 'display'}>
            {formattedPhone}
          </Text>
          <View style={styles.cursor} />
        </View>
        {children}
      </View>
      <Keypad extraCharacter="+" onChange={handleChange} value={phone} />
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, gap: spacing.md, justifyContent: 'center' },
  number: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center', minHeight: 48 },
  cursor: {
    alignSelf: 'flex-end',
    backgroundColor: colors.accent,
    borderRadius: 2,
    height: 3,
    margin: spacing.xs,
    width: 22,
  },
});
