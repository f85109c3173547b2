import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** Chips that scroll sideways. It extends over its parent's 16 dp gutters to the screen's edges. */
export function ChipRow({ children, ref }: ChipRowProps): ReactElement {
  return (
    <View className="-mx-4">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
