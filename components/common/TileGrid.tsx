import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Two tiles per row. Give each tile `grow`, so that it matches its neighbour's height. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className="w-1/2 p-1.5">{child}</View>
      ))}
    </View>
  );
}
