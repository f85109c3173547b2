import debounce from 'lodash.debounce';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/limits';

import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { useLocalizer } from './hooks/useLocalizer';
import { Icon } from './Icon';
import { COLORS } from './theme';
import { Touchable } from './Touchable';

const DEBOUNCE_MILLISECONDS = 80;

interface SearchBoxProps {
  placeholder: string;
  /** Must keep its identity between renders, as a state setter does. */
  onSearch: (query: string) => void;
  autoFocus?: boolean;
}

/** Holds the typed text itself, so that a keystroke re-renders only the box until the debounce fires. */
export function SearchBox({ placeholder, onSearch, autoFocus }: SearchBoxProps): ReactElement {
  const { t } = useLocalizer();
  const isNarrow = useIsNarrowLayout();
  const [text, setText] = useState('');
  const scheduleSearch = useMemo(
    () => debounce(onSearch, DEBOUNCE_MILLISECONDS, { leading: true }),
    [onSearch],
  );
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  return (
    <View className="flex-row items-center gap-2 rounded-[26px] border border-border-strong bg-surface pl-4">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isNarrow ? t('common.search') : placeholder}
        placeholderTextColor={COLORS['text-secondary']}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-h-[50px] min-w-0 flex-1 py-1 text-[16px] text-text"
      />
      {text !== '' && (
        <Touchable
          aria-label={t('common.clear')}
          onPress={() => changeText('')}
          className="items-center justify-center"
        >
          <Icon name="close-circle" size={20} tone="secondary" />
        </Touchable>
      )}
    </View>
  );
}
