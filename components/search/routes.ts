import type { ScreenMap } from '@/components/common/navigation';
import { SearchScreen } from '@/components/search/SearchScreen';

export type SearchRoutes = {
  Search: undefined;
};

export const SEARCH_SCREENS: ScreenMap<SearchRoutes> = {
  Search: () => SearchScreen,
};
