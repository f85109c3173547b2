import { useEffect, useEffectEvent, useState } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

export const MODAL_TEST_ID = 'native-modal';

let isPresenting = false;

/** UIKit ignores a presentation until the previous one is dismissed. Here that fails the test. */
function usePresentationLock(isPresented: boolean) {
  useEffect(() => {
    if (!isPresented) return;
    if (isPresenting) throw new Error('iOS cannot present a modal until the previous modal is dismissed');
    isPresenting = true;
    return () => {
      isPresenting = false;
    };
  }, [isPresented]);
}

/** Follows RCTModalHostViewComponentView.mm: the dismissal is asynchronous, and ends with `onDismiss`. */
function IosModal({ visible = true, onDismiss, ...props }: ModalProps) {
  const [state, setState] = useState<'initial' | 'presented' | 'dismissed'>('initial');
  const isPresented = state === 'presented';
  if (visible && !isPresented) setState('presented');
  usePresentationLock(isPresented);

  useEffect(() => {
    if (visible || !isPresented) return;
    const timeout = setTimeout(() => setState('dismissed'));
    return () => clearTimeout(timeout);
  }, [isPresented, visible]);

  const notifyDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (state === 'dismissed') notifyDismissal();
  }, [state]);

  return isPresented ? <View {...props} testID={MODAL_TEST_ID} /> : null;
}

function AndroidModal({ visible = true, ...props }: ModalProps) {
  return visible ? <View {...props} testID={MODAL_TEST_ID} /> : null;
}

export const NativeModal = Platform.OS === 'ios' ? IosModal : AndroidModal;
