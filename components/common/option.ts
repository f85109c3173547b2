import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string | null;
  leading?: ReactNode;
}
