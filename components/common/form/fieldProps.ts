import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field component to one value of a form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FieldLabelProps {
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string | null;
  isOptional?: boolean;
  /** Asks the user to check a value that a scan or speech supplied with low confidence. */
  isUncertain?: boolean;
}

export type FieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & FieldLabelProps;
