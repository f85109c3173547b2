import type { ReactElement } from 'react';

import type { Action } from './action';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <SplitRow
      className={action ? '-mb-3 -mt-1' : 'pt-2'}
      trailing={action && <TextButton {...action} className="justify-end" />}
    >
      <AppText role="heading" variant="strong" className={action ? 'py-2' : ''}>
        {title}
      </AppText>
    </SplitRow>
  );
}
