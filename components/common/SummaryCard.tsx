import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Gradient } from './Gradient';

interface SummaryCardProps {
  children: ReactNode;
  className?: string;
}

/** The dark green card for a screen's key figure. Text inside it takes `tone="inverse"`. */
export function SummaryCard({ children, className = '' }: SummaryCardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-3xl bg-primary p-4 ${className}`}>
      <Gradient from="primary" to="primary-dark" />
      {children}
    </View>
  );
}
