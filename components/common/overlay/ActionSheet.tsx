import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconAction } from '../action';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Touchable } from '../Touchable';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { useDeferredAction } from './useDeferredAction';

export interface SheetAction extends IconAction {
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[];
}

/** A menu. The chosen action runs once the sheet is hidden. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onHidden={runDeferredAction}>
      <ScrollView>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => {
          const tone = isDestructive ? 'danger' : 'neutral';
          return (
            <Touchable
              key={label}
              aria-label={label}
              accessibilityHint={description}
              onPress={() => closeThenRun(onPress)}
              className="flex-row items-center gap-3 py-2"
            >
              <IconDisc icon={icon} tone={tone} size={44} />
              <View className="flex-1">
                <AppText variant="strong" tone={tone}>
                  {label}
                </AppText>
                {description ? <AppText variant="caption">{description}</AppText> : null}
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </BottomSheet>
  );
}
