import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { CARD_SHADOW } from '@/components/common/theme';
import { TileGrid } from '@/components/common/TileGrid';
import { Touchable } from '@/components/common/Touchable';
import { TRANSLATED_LANGUAGES } from '@/i18n/translations';
import { useAppDispatch } from '@/store';
import { setLanguage } from '@/store/preferencesSlice';

import { LANGUAGE_NAMES } from './languageNames';

/** A tap changes the app's language at once. */
export function LanguageGrid(): ReactElement {
  const { language: currentLanguage } = useLocalizer();
  const dispatch = useAppDispatch();
  return (
    <TileGrid>
      {TRANSLATED_LANGUAGES.map((language) => {
        const { native, english } = LANGUAGE_NAMES[language];
        const isSelected = language === currentLanguage;
        return (
          <Touchable
            key={language}
            role="radio"
            aria-checked={isSelected}
            aria-label={native}
            onPress={() => dispatch(setLanguage(language))}
            style={CARD_SHADOW}
            className={`grow flex-row items-center rounded-2xl ${isSelected ? 'border-2 border-primary bg-success-background px-[13px] py-[9px]' : 'border border-border bg-background px-3.5 py-2.5'}`}
          >
            <View className="flex-1">
              <AppText variant="title">{native}</AppText>
              <AppText variant="caption">{english}</AppText>
            </View>
            {isSelected && <Icon name="check-circle" tone="primary" />}
          </Touchable>
        );
      })}
    </TileGrid>
  );
}
