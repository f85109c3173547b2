import type { ScreenMap } from '@/components/common/navigation';

export type PaymentRoutes = {
  PaymentForm:
    | { paymentId?: string; farmerId?: string; sessionId?: string; contractId?: string; milestoneId?: string }
    | undefined;
};

export const PAYMENT_SCREENS: Partial<ScreenMap<PaymentRoutes>> = {};
