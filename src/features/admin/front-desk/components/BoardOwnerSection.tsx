import { useState } from 'react';
import { Linking } from 'react-native';

import { Button, IconTile, Initials, ListGroup, ListRow, Notice, Section } from '@/components/common';
import { useLocation } from '@/hooks/useLocation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import type { BoardOwner } from '@/services/api';
import { useDeviceStore } from '@/stores/deviceStore';
import { formatPhone } from '@/utils/phones';

export function BoardOwnerSection({ owner }: { owner: BoardOwner }) {
  const navigation = useStackNavigation();
  const { country } = useLocation();
  const isDesk = useDeviceStore((state) => state.binding?.role === 'desk');
  const [hasCallFailed, setHasCallFailed] = useState(false);

  // A kiosk is locked to this app, so it cannot open the dialer.
  const callButton = isDesk && (
    <Button
      label="Call"
      onPress={() => Linking.openURL(`tel:${owner.phone}`).catch(() => setHasCallFailed(true))}
      size="compact"
      variant="soft"
    />
  );
  return (
    <Section title="Owner">
      <ListGroup>
        <ListRow
          leading={<Initials name={owner.fullName} size={40} />}
          onPress={() => navigation.navigate('OwnerDetails', { ownerId: owner.id })}
          subtitle="Pets, visits and memberships"
          title={owner.fullName}
        />
        <ListRow
          leading={<IconTile icon="call" size={40} tone="success" />}
          subtitle="Phone"
          title={formatPhone(owner.phone, country)}
          trailing={callButton}
        >
          {hasCallFailed && <Notice announce message="This device can't make calls." tone="warning" />}
        </ListRow>
        {owner.email !== null && (
          <ListRow
            leading={<IconTile icon="mail" size={40} tone="purple" />}
            subtitle="E-mail"
            title={owner.email}
          />
        )}
        {owner.emergencyContact !== null && (
          <ListRow
            leading={<IconTile icon="medkit" size={40} tone="error" />}
            subtitle="Emergency contact"
            title={owner.emergencyContact}
          />
        )}
      </ListGroup>
    </Section>
  );
}
