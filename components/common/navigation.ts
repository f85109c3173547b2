import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

/** Every feature's routes, merged in `app/routes.ts`. */
type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

/** A getter per route. With Metro's inline requires, a screen's module is evaluated when it first opens. */
export type ScreenMap<FeatureRoutes> = {
  [Name in keyof FeatureRoutes & keyof Routes]: () => ComponentType<ScreenProps<Name>>;
};
