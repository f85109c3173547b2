import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useLedger } from '@/components/common/hooks/useLedger';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { useServices } from '@/components/common/hooks/useServices';
import { useConfirmation } from '@/components/common/overlay/DialogProvider';
import type { FarmerBalance } from '@/db/repositories/farmerBalances';
import {
  type AccountParties,
  loadAccountParties,
  loadFarmerReceipt,
  type ReceiptSource,
} from '@/db/repositories/farmerStatement';
import { buildReceiptMessage, buildReminderMessage } from '@/documents/farmerMessages';

interface FarmerContact {
  /** Without a phone number, offers to add one. */
  callFarmer: (farmer: FarmerBalance) => void;
  sendReminder: (farmerId: string) => void;
  sendReceipt: (farmerId: string, source: ReceiptSource) => void;
}

export function useFarmerContact(): FarmerContact {
  const localizer = useLocalizer();
  const { t } = localizer;
  const ledger = useLedger();
  const navigation = useNavigation();
  const { links } = useServices();
  const { runAction } = useFeedback();
  const requestConfirmation = useConfirmation();

  async function offerToAddPhone({ id, name }: FarmerBalance): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'phone-plus-outline',
      title: t('farmers.noPhone.title', { name }),
      confirmLabel: t('farmers.noPhone.confirm'),
    });
    if (isConfirmed) navigation.navigate('FarmerForm', { farmerId: id });
  }

  function sendText({ farmer }: AccountParties, text: string): Promise<void> {
    return links.sendWhatsAppText({ text, phone: farmer.phone ?? undefined });
  }

  return {
    callFarmer: (farmer) =>
      runAction(() => (farmer.phone ? links.callPhone(farmer.phone) : offerToAddPhone(farmer))),
    sendReminder: (farmerId) =>
      runAction(() => {
        const parties = loadAccountParties(ledger, farmerId);
        return sendText(parties, buildReminderMessage(parties, localizer));
      }),
    sendReceipt: (farmerId, source) =>
      runAction(() => {
        const receipt = loadFarmerReceipt(ledger, farmerId, source);
        return sendText(receipt, buildReceiptMessage(receipt, localizer));
      }),
  };
}
