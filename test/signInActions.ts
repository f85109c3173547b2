import { TEST_LOGIN_CODE } from '@/test/server/devServer';
import { fillField, pressButton } from '@/test/userActions';

export async function requestCode(phone: string) {
  await fillField('Phone number', phone);
  await pressButton('Send code by SMS');
}

export const enterCode = (code = TEST_LOGIN_CODE) => fillField('6-digit code', code);
