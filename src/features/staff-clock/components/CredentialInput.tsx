import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column, ErrorNotice, QrViewfinder, Tabs } from '@/components/common';
import { PinPad } from '@/components/form';
import { colors } from '@/constants';

import type { CredentialEntry } from '../hooks/useCredentialEntry';

const METHOD_OPTIONS = [
  { value: 'badge', label: 'Scan badge' },
  { value: 'pin', label: 'Enter PIN' },
] as const;

/** The badge viewfinder or the PIN pad, under a switch between them if the camera is granted. */
export function CredentialInput({ entry }: { entry: CredentialEntry }) {
  return (
    <>
      {entry.isCameraGranted && (
        <Tabs onChange={entry.selectMethod} options={METHOD_OPTIONS} value={entry.method} />
      )}
      {entry.method === 'pin' ? (
        <PinPad entry={entry.pin} label="Staff PIN" />
      ) : (
        <BadgeScanner entry={entry} />
      )}
    </>
  );
}

function BadgeScanner({ entry }: { entry: CredentialEntry }) {
  return (
    <Column style={styles.scanner}>
      {entry.isCameraGranted ? (
        <QrViewfinder busy={entry.isSubmitting} onScan={entry.submitBadge} />
      ) : (
        <ActivityIndicator aria-label="Starting the camera" color={colors.primary} size="large" />
      )}
      <ErrorNotice error={entry.badgeError} />
    </Column>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1, justifyContent: 'center' },
});
