import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-center justify-between gap-3 ${action ? '-mb-3 -mt-1' : 'pt-2'}`}>
      <AppText role="heading" variant="strong" className="flex-1">
        {title}
      </AppText>
      {action && <TextButton {...action} className="max-w-[50%] justify-end" />}
    </View>
  );
}
