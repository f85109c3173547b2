import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PhoneInput from 'react-native-phone-number-input';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldFrame, getPillClassName } from '@/components/common/form/FieldFrame';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { Icon } from '@/components/common/Icon';
import { COLORS } from '@/components/common/theme';

export interface TypedPhone {
  callingCode: string;
  text: string;
}

interface PhoneNumberBoxProps {
  value: TypedPhone;
  errorMessage?: string;
  onChange: (value: TypedPhone) => void;
  onSubmit: () => void;
}

// The library takes style objects only.
const styles = StyleSheet.create({
  container: { flex: 1, width: 'auto', backgroundColor: 'transparent' },
  countryButton: { width: 'auto', minWidth: 56, minHeight: 48, height: 'auto' },
  callingCode: { marginRight: 0, fontSize: 18, fontWeight: '700', color: COLORS.text },
  textContainer: { paddingHorizontal: 8, paddingVertical: 0, backgroundColor: 'transparent' },
  textInput: { minWidth: 48, minHeight: 48, padding: 0, fontSize: 16, color: COLORS.text },
  pickerSearch: {
    flex: 1,
    marginRight: 16,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: 26,
    borderColor: COLORS['border-strong'],
    backgroundColor: COLORS.surface,
  },
  pickerCloseIcon: { width: 40, height: 40 },
  typedText: { fontSize: 18, fontWeight: '700' },
});

/** A phone field with a country picker, India by default. */
export function PhoneNumberBox({
  value,
  errorMessage,
  onChange,
  onSubmit,
}: PhoneNumberBoxProps): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const [isFocused, setIsFocused] = useState(false);
  // The picker's modal keeps clear of the status bar on iOS only.
  const pickerHeaderStyle = { marginTop: 8 + (Platform.OS === 'android' ? insets.top : 0) };

  return (
    <FieldFrame label={t('common.phone')} errorMessage={errorMessage}>
      <View className={getPillClassName({ isFocused, hasError: Boolean(errorMessage) })}>
        <PhoneInput
          defaultCode="IN"
          layout="second"
          defaultValue={value.text}
          onChangeText={(text) => onChange({ ...value, text })}
          onChangeCountry={({ callingCode }) => onChange({ ...value, callingCode: callingCode[0] ?? '' })}
          renderDropdownImage={<Icon name="chevron-down" />}
          containerStyle={styles.container}
          countryPickerButtonStyle={styles.countryButton}
          codeTextStyle={styles.callingCode}
          textContainerStyle={styles.textContainer}
          textInputStyle={[styles.textInput, value.text !== '' && styles.typedText]}
          textInputProps={{
            'aria-label': t('common.phone'),
            placeholder: t('account.signIn.phonePlaceholder'),
            placeholderTextColor: COLORS['text-secondary'],
            autoComplete: 'tel',
            cursorColor: COLORS.primary,
            selectionColor: COLORS.accent,
            onFocus: () => setIsFocused(true),
            onBlur: () => setIsFocused(false),
            onSubmitEditing: onSubmit,
          }}
          filterProps={{
            'aria-label': t('common.search'),
            placeholder: t('common.search'),
            placeholderTextColor: COLORS['text-secondary'],
            style: [styles.textInput, styles.pickerSearch, pickerHeaderStyle],
          }}
          // React 19 ignores the `defaultProps` that the picker relies on.
          countryPickerProps={{
            preferredCountries: ['IN'],
            withFlag: false,
            withModal: true,
            withCloseButton: true,
            closeButtonStyle: pickerHeaderStyle,
            closeButtonImageStyle: styles.pickerCloseIcon,
            modalProps: { animationType: 'slide' },
            flatListProps: { contentContainerStyle: { paddingHorizontal: 8, paddingBottom: insets.bottom } },
          }}
        />
      </View>
    </FieldFrame>
  );
}
