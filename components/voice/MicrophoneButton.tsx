import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';

const HOLD_DELAY_MILLISECONDS = 250;

interface MicrophoneButtonProps {
  isListening: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** A hold listens until it is released; a tap listens until the next tap. */
export function MicrophoneButton({ isListening, onStart, onStop }: MicrophoneButtonProps): ReactElement {
  const { t } = useLocalizer();
  const isHeldRef = useRef(false);
  const label = t(isListening ? 'voice.stop' : 'voice.start');
  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_DELAY_MILLISECONDS}
      onPress={isListening ? onStop : onStart}
      onLongPress={() => {
        isHeldRef.current = true;
        onStart();
      }}
      onPressOut={() => {
        if (isHeldRef.current) onStop();
        isHeldRef.current = false;
      }}
      className="items-center gap-1"
    >
      <View
        className={`h-28 w-28 items-center justify-center rounded-full border-[10px] ${isListening ? 'border-danger-background bg-danger' : 'border-success-background bg-primary'}`}
      >
        <Icon name={isListening ? 'waveform' : 'microphone'} size={44} tone="inverse" />
      </View>
      <AppText variant="strong" className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
