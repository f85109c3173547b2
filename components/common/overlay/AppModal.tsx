import type { ReactElement, ReactNode } from 'react';
import { Dimensions, Platform } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_MILLISECONDS = 180;
/** react-native-modal replaces a duration of 0 with its default. */
const MIN_ANIMATION_MILLISECONDS = 1;

interface AppModalProps {
  isOpen: boolean;
  animation: 'slide' | 'fade';
  /** Called for the backdrop and the Android back button. */
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present another modal before then. */
  onHidden?: () => void;
  children: ReactNode;
}

export function AppModal({ isOpen, animation, onClose, onHidden, children }: AppModalProps): ReactElement {
  const duration = useReducedMotion() ? MIN_ANIMATION_MILLISECONDS : ANIMATION_MILLISECONDS;
  // `onModalHide` fires before iOS has dismissed the view controller, and Android never fires `onDismiss`.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  return (
    <Modal
      isVisible={isOpen}
      animationIn={animation === 'slide' ? 'slideInUp' : 'fadeIn'}
      animationOut={animation === 'slide' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      // A longer fade restarts from transparent, which flickers (react-native-modal/react-native-modal#268).
      backdropTransitionOutTiming={MIN_ANIMATION_MILLISECONDS}
      backdropOpacity={0.55}
      deviceHeight={Dimensions.get('screen').height}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...hiddenHandler}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      {children}
    </Modal>
  );
}
