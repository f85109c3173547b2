import type { ScreenMap } from '@/components/common/navigation';
import { AdjustmentFormScreen } from '@/components/payments/AdjustmentFormScreen';
import type { PaymentFormParams } from '@/components/payments/paymentDraft';
import { PaymentFormScreen } from '@/components/payments/PaymentFormScreen';
import { PaymentQrScreen } from '@/components/payments/PaymentQrScreen';
import type { AdjustmentKind } from '@/domain/entities';

export type PaymentRoutes = {
  PaymentForm: PaymentFormParams | undefined;
  AdjustmentForm: { adjustmentId: string } | { farmerId: string; kind: AdjustmentKind };
  PaymentQr: { farmerId: string };
};

export const PAYMENT_SCREENS: ScreenMap<PaymentRoutes> = {
  PaymentForm: () => PaymentFormScreen,
  AdjustmentForm: () => AdjustmentFormScreen,
  PaymentQr: () => PaymentQrScreen,
};
