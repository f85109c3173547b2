import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';

interface MemoizedRowProps {
  children: ReactElement;
}

function Row({ children }: MemoizedRowProps): ReactElement {
  return children;
}

function areRowsEqual(
  { children: previous }: MemoizedRowProps,
  { children: next }: MemoizedRowProps,
): boolean {
  return previous.type === next.type && replaceEqualDeep(previous.props, next.props) === previous.props;
}

/**
 * Renders its child again only when the child's props change in value. Comparing by identity would not do:
 * a new search returns new objects, and after a write React Query keeps only the rows whose index is unchanged.
 */
export const MemoizedRow = memo(Row, areRowsEqual);
