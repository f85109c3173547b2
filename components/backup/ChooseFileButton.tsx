import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

interface ChooseFileButtonProps {
  hasFile: boolean;
  onPress: () => void;
}

export function ChooseFileButton({ hasFile, onPress }: ChooseFileButtonProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Button
      variant="accent"
      icon="folder-open-outline"
      label={t(hasFile ? 'backup.chooseOtherFile' : 'backup.chooseFile')}
      onPress={onPress}
    />
  );
}
