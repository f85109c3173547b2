import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className = '' }: CardProps): ReactElement {
  const cardClassName = `rounded-2xl border border-border bg-background px-3.5 py-3 ${className}`;
  return onPress ? (
    <Touchable onPress={() => onPress()} style={CARD_SHADOW} className={cardClassName}>
      {children}
    </Touchable>
  ) : (
    <View style={CARD_SHADOW} className={cardClassName}>
      {children}
    </View>
  );
}
