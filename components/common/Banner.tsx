import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { type StatusTone, TONE_BACKGROUND_CLASSES } from './theme';

const TONE_ICONS: Record<StatusTone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: StatusTone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

/** An inline notice: an alert, a hint or a failure. */
export function Banner({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-2xl px-3 pt-3 ${action ? '' : 'pb-3'} ${TONE_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        ) : null}
        {action && <TextButton {...action} tone={tone} isUnderlined />}
      </View>
    </View>
  );
}
