import { Linking } from 'react-native';

import { expoLinks } from '@/services/links/expoLinks';

test('a call opens the dialer', async () => {
  await expoLinks.callPhone('+919876543210');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919876543210');
});

test("a WhatsApp text opens the farmer's chat with the text encoded", async () => {
  await expoLinks.sendWhatsAppText({ phone: '+919876543210', text: 'Patil & Sons' });

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://wa.me/919876543210?text=Patil%20%26%20Sons');
});
