import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  Button,
  Card,
  ErrorNotice,
  type IconName,
  IconTile,
  LabeledValue,
  Notice,
  Row,
  Section,
} from '@/components/common';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocation } from '@/hooks/useLocation';
import { clearOwnerLockoutMutation, type OwnerDetails } from '@/services/api';
import { formatPhone } from '@/utils/phones';

import { OwnerFormSheet } from './OwnerFormSheet';
import { OwnerPassSheet } from './OwnerPassSheet';

export function OwnerContactSection({ owner }: { owner: OwnerDetails }) {
  const { country } = useLocation();
  const { formatDateTime } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'form' | 'pass' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section
      action={
        <Button
          accessibilityLabel="Edit contact details"
          icon="create-outline"
          label="Edit"
          onPress={() => setOpenSheet('form')}
          size="compact"
          variant="link"
        />
      }
      title="Contact"
    >
      {owner.lockedUntil !== null && <LockoutNotice lockedUntil={owner.lockedUntil} ownerId={owner.id} />}
      <Card>
        <ContactLine icon="call" label="Phone" value={formatPhone(owner.phone, country)} />
        <ContactLine icon="mail" label="E-mail" value={owner.email} />
        <ContactLine icon="medkit" label="Emergency contact" value={owner.emergencyContact} />
        <ContactLine
          icon="document-text"
          label="Waiver accepted"
          value={owner.waiverAcceptedAt && formatDateTime(owner.waiverAcceptedAt)}
        />
        <Button
          icon="qr-code-outline"
          label="Show pass"
          onPress={() => setOpenSheet('pass')}
          size="compact"
          variant="soft"
        />
      </Card>
      {openSheet === 'form' && <OwnerFormSheet onClose={closeSheet} onSaved={closeSheet} owner={owner} />}
      {openSheet === 'pass' && <OwnerPassSheet onClose={closeSheet} owner={owner} />}
    </Section>
  );
}

function ContactLine({ icon, label, value }: { icon: IconName; label: string; value: string | null }) {
  return (
    <Row>
      <IconTile icon={icon} size={40} tone={value ? 'primary' : 'neutral'} />
      <LabeledValue
        color={value ? 'text' : 'textMuted'}
        fill
        label={label}
        value={value ?? 'The kiosk will ask'}
        weight={value ? 'medium' : 'regular'}
      />
    </Row>
  );
}

function LockoutNotice({ ownerId, lockedUntil }: { ownerId: string; lockedUntil: string }) {
  const { formatTime } = useFormatters();
  const clearLockout = useMutation(clearOwnerLockoutMutation());
  return (
    <>
      <Notice
        action={
          <Button
            label="Unlock"
            loading={clearLockout.isPending}
            onPress={() => clearLockout.mutate({ path: { owner_id: ownerId } })}
            size="compact"
          />
        }
        message={`Locked out of the kiosk until ${formatTime(lockedUntil)} after too many tries.`}
        tone="warning"
      />
      <ErrorNotice error={clearLockout.error} />
    </>
  );
}
