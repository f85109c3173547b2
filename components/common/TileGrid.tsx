import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';

/** Two tiles per row, or one in a narrow layout. Give each tile `grow`, so that it matches its neighbour's height. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const widthClassName = useIsNarrowLayout() ? 'w-full' : 'w-1/2';
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={`p-1.5 ${widthClassName}`}>{child}</View>
      ))}
    </View>
  );
}
