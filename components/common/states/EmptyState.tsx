import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import type { Action } from '../action';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { Illustration } from '../Illustration';
import type { IllustrationName } from '../illustrations';
import { IsInScrollBodyContext, ScrollBody } from '../ScrollBody';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  /** A smaller picture, for a state below other content. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** Outside a `ScrollBody` it brings its own, so that its button stays reachable with large text. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const isSmall = useIsNarrowLayout() || isCompact;
  const isInScrollBody = useContext(IsInScrollBodyContext);
  const content = (
    <View className="grow items-center justify-center gap-2 py-4">
      <Illustration name={illustration} size={isSmall ? 88 : 132} />
      <AppText
        role="heading"
        variant={isSmall ? 'title' : 'heading'}
        className="mt-2 self-stretch text-center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" className="self-stretch text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="accent" className="mt-3 self-stretch" />}
      {children}
    </View>
  );
  return isInScrollBody ? content : <ScrollBody>{content}</ScrollBody>;
}
