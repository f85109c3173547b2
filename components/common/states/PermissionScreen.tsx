import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useEffect } from 'react';

import { usePermission } from '@/components/common/hooks/usePermission';
import { Screen } from '@/components/common/Screen';
import { PermissionView } from '@/components/common/states/PermissionView';
import type { PermissionSource } from '@/services/permission';

interface PermissionScreenProps extends Omit<
  ComponentProps<typeof PermissionView>,
  'permission' | 'alternative'
> {
  source: PermissionSource;
  screenTitle: string;
  declineLabel: string;
}

/** A route that explains a permission, and closes once it is granted or declined. */
export function PermissionScreen({
  source,
  screenTitle,
  declineLabel,
  ...explanation
}: PermissionScreenProps): ReactElement {
  const navigation = useNavigation();
  const permission = usePermission(source);

  useEffect(() => {
    if (permission.status === 'granted') navigation.goBack();
  }, [navigation, permission.status]);

  return (
    <Screen title={screenTitle}>
      <PermissionView
        {...explanation}
        permission={permission}
        alternative={{ label: declineLabel, onPress: navigation.goBack }}
      />
    </Screen>
  );
}
