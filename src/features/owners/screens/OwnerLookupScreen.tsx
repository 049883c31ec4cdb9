import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, CallStaffButton, ErrorNotice, Notice, Row } from '@/components/common';
import { FieldFrame, Input } from '@/components/form';
import { DoubleTapGuard, StepScreen } from '@/components/layout';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { findOwners } from '@/services/api';
import { isCompletePhone } from '@/utils/phones';

import { PhoneEntry } from '../components/PhoneEntry';

type OwnerLookupScreenProps = StaticScreenProps<{ phone?: string; email?: string; notice?: string }>;

export function OwnerLookupScreen({ route: { params } }: OwnerLookupScreenProps) {
  const navigation = useStackNavigation();
  const { country } = useLocation();
  const [usesPhone, setUsesPhone] = useState(params.email === undefined);
  const [text, setText] = useState(params.email ?? params.phone?.replace(/[^\d+]/g, '') ?? '');
  const contact = usesPhone ? { phone: text } : { email: text };
  const isComplete = usesPhone ? isCompletePhone(text, country) : text.includes('@');

  const lookup = useMutation({
    mutationFn: async () => (await findOwners({ query: contact })).data,
    meta: { isReadOnly: true },
  });

  function findOwner() {
    // `reset` drops a callback that is passed here, so the match for an edited `text` opens nothing.
    lookup.mutate(undefined, {
      onSuccess: ([match]) => match && navigation.navigate('OwnerVerification', { match }),
    });
  }

  function changeText(nextText: string) {
    setText(nextText);
    lookup.reset();
  }

  function switchContactKind() {
    setUsesPhone(!usesPhone);
    changeText('');
  }

  const hasNoMatch = lookup.data?.length === 0;
  const noMatchNotice = hasNoMatch && (
    <Notice
      action={
        <Button
          label="Register"
          onPress={() => navigation.navigate('Registration', contact)}
          size="compact"
        />
      }
      announce
      message="New here?"
      title={`We couldn't find that ${usesPhone ? 'number' : 'address'}.`}
      tone="warning"
    />
  );
  const alternatives = (
    <Row gap="sm" style={styles.alternatives} wrap>
      <Button
        icon={usesPhone ? 'mail-outline' : 'call-outline'}
        label={usesPhone ? 'Use e-mail' : 'Use phone'}
        onPress={switchContactKind}
        size="compact"
        variant="soft"
      />
      <Button
        icon="qr-code-outline"
        label="Scan my pass"
        onPress={() => navigation.navigate('PassScan')}
        size="compact"
        variant="soft"
      />
    </Row>
  );
  const status = lookup.error ? <ErrorNotice error={lookup.error} onRetry={findOwner} /> : noMatchNotice;

  return (
    <StepScreen
      footer={
        hasNoMatch ? (
          <>
            <CallStaffButton topic="lookup" />
            <DoubleTapGuard />
          </>
        ) : (
          <Button disabled={!isComplete} label="Find me" loading={lookup.isPending} onPress={findOwner} />
        )
      }
      step={1}
      subtitle="We'll use it to find your pets."
      title={usesPhone ? "What's your phone number?" : "What's your e-mail address?"}
    >
      {params.notice && !status ? (
        <Notice announce message="Tap Find me to continue." title={params.notice} tone="primary" />
      ) : null}
      {usesPhone ? (
        <PhoneEntry onChange={changeText} phone={text}>
          {status}
          {alternatives}
        </PhoneEntry>
      ) : (
        <>
          <FieldFrame label="E-mail">
            <Input
              autoCapitalize="none"
              autoFocus
              keyboardType="email-address"
              label="E-mail"
              onChangeText={changeText}
              onSubmitEditing={findOwner}
              returnKeyType="search"
              value={text}
            />
          </FieldFrame>
          {status}
          {alternatives}
        </>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  alternatives: { justifyContent: 'center' },
});
