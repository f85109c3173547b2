import type { ReactElement, ReactNode } from 'react';
import { Dimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_MILLISECONDS = 180;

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
  // react-native-modal replaces a duration of 0 with its default, so the shortest duration is 1 ms.
  const duration = useReducedMotion() ? 1 : ANIMATION_MILLISECONDS;
  return (
    <Modal
      isVisible={isOpen}
      animationIn={animation === 'slide' ? 'slideInUp' : 'fadeIn'}
      animationOut={animation === 'slide' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.55}
      deviceHeight={Dimensions.get('screen').height}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      statusBarTranslucent
      style={{ margin: 0 }}
    >
      {children}
    </Modal>
  );
}
