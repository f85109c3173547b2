import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FittedText } from '@/components/common/FittedText';
import { createFieldSchemas } from '@/components/common/form/fieldSchemas';
import { KeyboardScreen } from '@/components/common/form/KeyboardScreen';
import { getAmountInputProps } from '@/components/common/form/numberInputProps';
import { TextBox } from '@/components/common/form/TextBox';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import type { ScreenProps } from '@/components/common/navigation';
import { Screen } from '@/components/common/Screen';
import { ScrollBody } from '@/components/common/ScrollBody';
import { EmptyState } from '@/components/common/states/EmptyState';
import { QueryView } from '@/components/common/states/QueryView';
import { FarmerLoader } from '@/components/farmers/FarmerLoader';
import type { PaymentFormParams } from '@/components/payments/paymentDraft';
import { useProfile } from '@/components/settings/queries';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import { formatPositiveRupeeInput } from '@/domain/money';
import { buildUpiLink, getUpiPayee, MAX_UPI_AMOUNT_PAISE, type UpiPayee } from '@/domain/upi';

const MAX_QR_SIZE = 320;
/** The screen's gutters plus the white margin that scanners need around the code, in dp. */
const QR_HORIZONTAL_MARGIN = 88;

interface PaymentQrProps {
  farmer: FarmerBalance;
  payee: UpiPayee;
}

function PaymentQr({ farmer, payee }: PaymentQrProps): ReactElement {
  const localizer = useLocalizer();
  const { t, format, language } = localizer;
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [amountText, setAmountText] = useState(formatPositiveRupeeInput(farmer.balancePaise, language));
  const fields = createFieldSchemas(localizer);
  const parsedAmount = fields.optional(fields.amount(t('common.amount'))).safeParse(amountText);
  const amountPaise = parsedAmount.data ?? 0;
  const hint =
    amountPaise > MAX_UPI_AMOUNT_PAISE
      ? t('statement.upi.limit', { amount: format.rupees(MAX_UPI_AMOUNT_PAISE) })
      : t('statement.upi.openAmount');

  function recordPayment(): void {
    const params: PaymentFormParams = { farmerId: farmer.id, mode: 'upi', amountPaise };
    navigation.dispatch(StackActions.replace('PaymentForm', params));
  }

  return (
    <KeyboardScreen
      title={t('statement.upi.title')}
      subtitle={farmer.name}
      footer={
        <Button variant="accent" icon="check" label={t('statement.upi.received')} onPress={recordPayment} />
      }
    >
      <Card className="mt-1 items-center">
        {payee.payeeName !== payee.upiId && (
          <AppText variant="title" className="text-center">
            {payee.payeeName}
          </AppText>
        )}
        <View accessible role="img" aria-label={t('statement.upi.instruction')} className="py-5">
          <QRCode
            value={buildUpiLink({ ...payee, amountPaise })}
            size={Math.min(width - QR_HORIZONTAL_MARGIN, MAX_QR_SIZE)}
          />
        </View>
        <FittedText variant="heading" tone="primary" selectable className="self-stretch text-center">
          {payee.upiId}
        </FittedText>
      </Card>
      <TextBox
        label={t('common.amount')}
        {...getAmountInputProps(language)}
        value={amountText}
        onChangeText={setAmountText}
        hint={hint}
        errorMessage={parsedAmount.error?.issues[0]?.message}
      />
    </KeyboardScreen>
  );
}

export function PaymentQrScreen({ route, navigation }: ScreenProps<'PaymentQr'>): ReactElement {
  const { t } = useLocalizer();
  const profileQuery = useProfile();
  const payee = profileQuery.data && getUpiPayee(profileQuery.data);
  if (payee) {
    return (
      <FarmerLoader farmerId={route.params.farmerId}>
        {(farmer) => <PaymentQr farmer={farmer} payee={payee} />}
      </FarmerLoader>
    );
  }
  return (
    <Screen title={t('statement.upi.title')}>
      <QueryView query={profileQuery}>
        {() => (
          <ScrollBody>
            <EmptyState
              illustration="phone"
              title={t('statement.upi.missingTitle')}
              message={t('statement.upi.missingMessage')}
              action={{
                label: t('statement.upi.add'),
                icon: 'plus',
                onPress: () => navigation.navigate('UpiIdForm'),
              }}
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
