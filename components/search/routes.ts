import type { ScreenMap } from '@/components/common/navigation';

export type SearchRoutes = {
  Search: undefined;
};

export const SEARCH_SCREENS: Partial<ScreenMap<SearchRoutes>> = {};
