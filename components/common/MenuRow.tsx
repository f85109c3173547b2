import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { ListRow } from './ListRow';
import type { StatusTone } from './theme';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  tone?: StatusTone;
  onPress: () => void;
}

/** A settings row that opens another screen. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconDisc icon={icon} tone={tone} size={44} />} hasChevron />;
}
