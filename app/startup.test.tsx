import { screen } from '@testing-library/react-native';

import { loadTranslations } from '@/i18n/translations';
import { addSession } from '@/test/builders';
import { renderApp } from '@/test/renderApp';

function mockForbiddenModule(name) {
  throw new Error(`${name} was evaluated at start-up`);
}

jest.mock('react-native-gifted-charts', () => mockForbiddenModule('react-native-gifted-charts'));
jest.mock('expo-camera', () => mockForbiddenModule('expo-camera'));
jest.mock('expo-print', () => mockForbiddenModule('expo-print'));
jest.mock('@/documents/layout/document', () => mockForbiddenModule('The PDF layout'));
jest.mock('@/i18n/translations', () => {
  const translations = jest.requireActual('@/i18n/translations');
  return { ...translations, loadTranslations: jest.fn(translations.loadTranslations) };
});

const startApp = () => renderApp({ language: 'hi', seedLedger: addSession });

it('shows Home without evaluating chart, camera or PDF code', async () => {
  await startApp();

  expect(await screen.findAllByText('₹2,400')).not.toHaveLength(0);
});

it('evaluates only the chosen language at start-up', async () => {
  await startApp();
  await screen.findAllByText('₹2,400');

  expect(jest.mocked(loadTranslations).mock.calls).toEqual([['hi']]);
});
