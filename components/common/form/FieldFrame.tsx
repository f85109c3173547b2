import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { IsInColumnsContext } from '../Columns';
import { FittedText } from '../FittedText';
import { useLocalizer } from '../hooks/useLocalizer';
import type { FieldLabelProps } from './fieldProps';

interface FieldFrameProps extends FieldLabelProps {
  errorMessage?: string;
  children: ReactNode;
}

/** In `Columns`, a label stays on one line, so that the controls below it align. */
function FieldLabel({ label, isOptional }: Pick<FieldLabelProps, 'label' | 'isOptional'>): ReactElement {
  const { t } = useLocalizer();
  const isInColumns = useContext(IsInColumnsContext);
  if (isInColumns) return <FittedText variant="label">{label}</FittedText>;
  return (
    <AppText variant="label">
      {label}
      {isOptional && (
        <AppText variant="caption" className="font-normal">{` (${t('common.optional')})`}</AppText>
      )}
    </AppText>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  isUncertain,
  errorMessage,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <View className="gap-1">
      <FieldLabel label={label} isOptional={isOptional} />
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="label" tone="danger" className="px-1">
          {errorMessage}
        </AppText>
      ) : null}
      {isUncertain && !errorMessage ? (
        <AppText variant="label" tone="warning" className="px-1">
          {t('validation.uncertain')}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" className="px-1">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface PillState {
  isFocused?: boolean;
  hasError?: boolean;
  isUncertain?: boolean;
}

export function getPillBackgroundClassName({ isFocused, hasError, isUncertain }: PillState): string {
  if (hasError || isFocused) return 'bg-background';
  return isUncertain ? 'bg-warning-background' : 'bg-surface';
}

/** A thicker border takes its width from the padding, so that the text stays put. */
function getPillBorderClassName({ isFocused, hasError, isUncertain }: PillState): string {
  if (hasError) return 'border-2 border-danger px-[15px]';
  if (isFocused) return 'border-2 border-primary px-[15px]';
  return isUncertain ? 'border-2 border-warning px-[15px]' : 'border border-border-strong px-4';
}

export function getPillClassName(state: PillState): string {
  const layoutClassName = 'min-h-[52px] flex-row items-center gap-1 rounded-[26px]';
  return `${layoutClassName} ${getPillBorderClassName(state)} ${getPillBackgroundClassName(state)}`;
}
