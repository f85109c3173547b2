import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface SplitRowProps {
  children: ReactNode;
  /** An amount, a badge or a link. It keeps its natural width. */
  trailing: ReactNode;
  /** The least width of `children`, in dp at 100% font scale. */
  minWidth?: number;
  className?: string;
}

/** Text with a value at its right. When both do not fit, `trailing` moves to its own line. */
export function SplitRow({
  children,
  trailing,
  minWidth = 112,
  className = '',
}: SplitRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className={`flex-row flex-wrap items-center justify-end gap-x-3 gap-y-0.5 ${className}`}>
      <View className="shrink grow" style={{ flexBasis: minWidth * fontScale }}>
        {children}
      </View>
      {trailing ? <View className="max-w-full items-end">{trailing}</View> : null}
    </View>
  );
}
