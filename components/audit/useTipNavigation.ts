import { useNavigation } from '@react-navigation/native';

import type { AuditTip } from '@/api/assistant';

const ROUTES_WITHOUT_PARAMS = {
  collection_list: 'CollectionList',
  drivers: 'Drivers',
  business_profile: 'UpiIdForm',
  maintenance: 'Maintenance',
  fleet: 'Fleet',
  contracts: 'Contracts',
  session_form: 'SessionForm',
  expenses: 'Expenses',
  credit_dossier: 'CreditDossier',
} as const;

/** Returns a function that opens the screen where a tip is acted on. */
export function useTipNavigation(): (tip: AuditTip) => void {
  const navigation = useNavigation();
  return ({ screen, targetId }) => {
    switch (screen) {
      case 'farmer_ledger':
        return targetId
          ? navigation.navigate('FarmerLedger', { farmerId: targetId })
          : navigation.navigate('CollectionList');
      case 'fuel':
        return navigation.navigate('Fuel', { tractorId: targetId });
      case 'farmers':
        return navigation.navigate('Tabs', { screen: 'Farmers' }, { pop: true });
      default:
        return navigation.navigate(ROUTES_WITHOUT_PARAMS[screen]);
    }
  };
}
