import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';

/** Opens the notebook entry or the CSV import from an empty farmer list. */
export function ImportButtons(): ReactElement {
  const { t } = useLocalizer();
  const { navigate } = useNavigation();
  return (
    <View className="gap-2 self-stretch">
      <Button
        variant="outline"
        icon="notebook-edit-outline"
        label={t('farmerImport.notebook.title')}
        onPress={() => navigate('NotebookEntry')}
      />
      <Button
        variant="outline"
        icon="table-arrow-left"
        label={t('farmerImport.title')}
        onPress={() => navigate('FarmerImport')}
      />
    </View>
  );
}
