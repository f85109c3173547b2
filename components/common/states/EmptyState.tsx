import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../action';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import type { IllustrationName } from '../illustrations';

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

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 p-4">
      <Illustration name={illustration} size={isCompact ? 88 : 132} />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'heading'}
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
}
