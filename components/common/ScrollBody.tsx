import { createContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FAB_CLEARANCE } from './Fab';

export const IsInScrollBodyContext = createContext(false);

interface ScrollBodyProps {
  children: ReactNode;
  hasFab?: boolean;
}

/** Scrolling content with 16 dp gutters and 12 dp between children. */
export function ScrollBody({ children, hasFab = false }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
      <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: hasFab ? FAB_CLEARANCE : 24 }}>
        <IsInScrollBodyContext value>{children}</IsInScrollBodyContext>
      </View>
    </ScrollView>
  );
}
