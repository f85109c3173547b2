import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

it('acceptance check 11: with the camera denied, the scanner shows an explanation and a settings button', async () => {
  const { services } = await renderApp();
  services.camera.setPermission('denied');

  await openTab('Hub');
  await pressButton(/Scanner/);

  expect(await screen.findByText('The camera is switched off')).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(services.links.settingsOpenCount).toBe(1);
});
