import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '../action';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Footer } from '../Footer';
import { useLocalizer } from '../hooks/useLocalizer';
import type { Permission } from '../hooks/usePermission';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import type { IllustrationName } from '../illustrations';
import { ScrollBody } from '../ScrollBody';
import { EmptyState } from './EmptyState';

export interface PermissionBenefit {
  icon: IconName;
  title: string;
  description: string;
}

interface PermissionViewProps {
  permission: Permission;
  illustration: IllustrationName;
  title: string;
  message: string;
  benefits?: PermissionBenefit[];
  /** The way forward without the permission. */
  alternative: Action;
}

/** The body of a screen that explains a permission, then requests it or opens the system settings. */
export function PermissionView({
  permission,
  benefits = [],
  alternative,
  ...explanation
}: PermissionViewProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <ScrollBody>
        <View>
          <EmptyState {...explanation} />
        </View>
        {benefits.map(({ icon, title, description }) => (
          <Card key={title} className="flex-row items-center gap-3">
            <IconDisc icon={icon} tone="success" />
            <View className="flex-1">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption">{description}</AppText>
            </View>
          </Card>
        ))}
      </ScrollBody>
      <Footer>
        {permission.status === 'denied' ? (
          <Button variant="accent" label={t('common.openSettings')} onPress={permission.openSettings} />
        ) : (
          <Button variant="accent" label={t('common.allow')} onPress={permission.requestPermission} />
        )}
        <Button variant="outline" {...alternative} />
      </Footer>
    </>
  );
}
