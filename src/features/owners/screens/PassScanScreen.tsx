import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Button, Column, ErrorNotice, IllustratedMessage, QrViewfinder } from '@/components/common';
import { StepScreen } from '@/components/layout';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { verifyOwnerPassMutation } from '@/services/api';

import { useOwnerSessionStart } from '../hooks/useOwnerSessionStart';

export function PassScanScreen() {
  const navigation = useStackNavigation();
  const permission = useCameraPermission();
  const startOwnerSession = useOwnerSessionStart();
  const verifyPass = useMutation({
    ...verifyOwnerPassMutation(),
    onSuccess: startOwnerSession,
    meta: { isReadOnly: true },
  });

  return (
    <StepScreen
      contentHasTitle={permission === 'denied'}
      footer={
        <Button
          label="Type it instead"
          onPress={navigation.goBack}
          variant={permission === 'denied' ? 'primary' : 'outline'}
        />
      }
      step={1}
      subtitle="It's the QR code in your welcome or booking e-mail."
      title="Show your pass to the camera"
    >
      {permission === 'denied' && (
        <IllustratedMessage
          illustration="error"
          message="We can still find you by phone number or e-mail."
          title="The camera is turned off"
        />
      )}
      {permission === 'granted' && (
        <Column style={styles.scanner}>
          <QrViewfinder
            busy={verifyPass.isPending}
            onScan={(ownerQrToken) => verifyPass.mutate({ body: { ownerQrToken } })}
          />
          <ErrorNotice error={verifyPass.error} />
        </Column>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  scanner: { flexGrow: 1, justifyContent: 'center' },
});
