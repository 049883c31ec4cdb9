import { Button } from '@/components/common';

export function AnotherFileButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      icon="document-outline"
      label="Choose another file"
      onPress={onPress}
      size="compact"
      variant="outline"
    />
  );
}
