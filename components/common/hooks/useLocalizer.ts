import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import { getLocalizer, type Localizer } from '@/i18n/localizer';

export function useLocalizer(): Localizer {
  return getLocalizer(useTranslation().i18n.language as Language);
}
