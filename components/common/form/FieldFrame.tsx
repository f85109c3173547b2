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

/** The classes of the grey pill. A thicker border takes its width from the padding, so that the text stays put. */
export function getPillClassName({ isFocused = false, hasError = false, isUncertain = false }): string {
  const baseClassName = 'min-h-[52px] flex-row items-center gap-1 rounded-[26px]';
  if (hasError) return `${baseClassName} border-2 border-danger bg-background px-[15px]`;
  if (isFocused) return `${baseClassName} border-2 border-primary bg-background px-[15px]`;
  if (isUncertain) return `${baseClassName} border-2 border-warning bg-warning-background px-[15px]`;
  return `${baseClassName} border border-border-strong bg-surface px-4`;
}
