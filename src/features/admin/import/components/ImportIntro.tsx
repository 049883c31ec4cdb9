import { Button, IconTile, ListGroup, ListRow, Notice, Text } from '@/components/common';
import { useIsOnline } from '@/stores/connectionStore';

import type { FileUpload } from '../hooks/useFileUpload';
import { MAX_FILE_MEGABYTES } from '../uploadCsvFile';

import { ImportFrame } from './ImportFrame';

const FILE_FACTS = [
  {
    icon: 'document-text',
    tone: 'primary',
    title: 'A CSV file',
    subtitle: `One row per owner or one per pet, under a row of column names. Up to ${MAX_FILE_MEGABYTES} MB and 100,000 rows.`,
  },
  {
    icon: 'call',
    tone: 'purple',
    title: 'Name and phone number',
    subtitle:
      'That is all an owner needs. The kiosk asks for the rest, and the waiver, on their first visit.',
  },
  {
    icon: 'paw',
    tone: 'pink',
    title: 'Pets come along',
    subtitle: 'With their breeds, birthdays, weights, vaccine dates and notes, where the file has them.',
  },
  {
    icon: 'shield-checkmark',
    tone: 'success',
    title: 'No duplicates',
    subtitle: "Owners and pets that are already here aren't added again.",
  },
] as const;

export function ImportIntro({ upload }: { upload: FileUpload }) {
  const isOnline = useIsOnline();
  const footer = (
    <>
      {upload.errorMessage ? (
        <Notice
          message={upload.errorMessage}
          title={`We couldn't use ${upload.fileName ?? 'that file'}`}
          tone="error"
        />
      ) : null}
      <Button
        disabled={!isOnline}
        icon="document-outline"
        label={upload.isUploading ? 'Uploading…' : 'Choose a CSV file'}
        loading={upload.isUploading}
        onPress={upload.chooseFile}
      />
    </>
  );

  return (
    <ImportFrame footer={footer}>
      <Text color="textMuted">
        Export your customer list from your old software or a spreadsheet. You see a preview before anything
        is added.
      </Text>
      <ListGroup>
        {FILE_FACTS.map(({ icon, tone, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} size={40} tone={tone} />}
            subtitle={subtitle}
            title={title}
          />
        ))}
      </ListGroup>
    </ImportFrame>
  );
}
