import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../AppText';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useLocalizer } from '../hooks/useLocalizer';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, getPillClassName } from './FieldFrame';
import type { FieldLabelProps } from './fieldProps';

interface SelectBoxProps extends FieldLabelProps {
  /** The chosen value as text. */
  text?: string | null;
  /** Follows `text`, such as a farmer's village. */
  detail?: string | null;
  placeholder?: string;
  icon?: IconName;
  errorMessage?: string;
  onPress: () => void;
}

/** A labelled pill that opens a picker. */
export function SelectBox({
  text,
  detail,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: SelectBoxProps): ReactElement {
  const { t } = useLocalizer();
  const detailSeparator = useIsNarrowLayout() ? '\n' : ' · ';
  const displayText = text ?? placeholder ?? t('common.choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={displayText}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`py-1 ${getPillClassName({ isUncertain: frameProps.isUncertain, hasError: Boolean(frameProps.errorMessage) })}`}
      >
        <AppText variant={text ? 'strong' : 'body'} tone={text ? 'neutral' : 'secondary'} className="flex-1">
          {displayText}
          {detail ? (
            <AppText variant="caption" className="font-normal">
              {detailSeparator + detail}
            </AppText>
          ) : null}
        </AppText>
        <Icon name={icon} size={22} />
      </Touchable>
    </FieldFrame>
  );
}
