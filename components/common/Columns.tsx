import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

export const IsInColumnsContext = createContext(false);

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest column in dp at 100% font scale. A column that does not fit wraps to its own line. */
  minColumnWidth?: number;
}

/** One row of equal columns: two fields, two buttons or two tiles. */
export function Columns({ children, minColumnWidth = 130 }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) =>
        child ? (
          <View className="shrink grow" style={{ flexBasis: minColumnWidth * fontScale }}>
            <IsInColumnsContext value>{child}</IsInColumnsContext>
          </View>
        ) : null,
      )}
    </View>
  );
}
