import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../AppText';
import { useLocalizer } from '../hooks/useLocalizer';
import { IconButton } from '../IconButton';
import { AppModal } from './AppModal';

const TOP_MARGIN = 48;

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Called after the closing animation; see `useDeferredAction`. */
  onHidden?: () => void;
  children: ReactNode;
}

/** A sheet with 16 dp gutters that stays above the keyboard. Content that can overflow needs a ScrollView. */
export function BottomSheet({ title, isOpen, onClose, onHidden, children }: BottomSheetProps): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <AppModal isOpen={isOpen} animation="slide" onClose={onClose} onHidden={onHidden}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + TOP_MARGIN }}
      >
        <View
          className="shrink gap-3 rounded-t-3xl bg-background px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="title" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}
