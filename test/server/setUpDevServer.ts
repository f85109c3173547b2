import type { HeadlessServices } from '@/test/fakes/createHeadlessServices';
import { type DevServer, SERVER_START_TIMEOUT_MS, startDevServer } from '@/test/server/devServer';
import { openTestDevice, type TestDevice } from '@/test/server/testDevice';

/** Runs one dev server for the calling test file, and closes each test's devices after that test. */
export function setUpDevServer() {
  const openDevices: TestDevice[] = [];
  let server: DevServer;

  beforeAll(async () => {
    server = await startDevServer();
  }, SERVER_START_TIMEOUT_MS);
  afterEach(() => Promise.all(openDevices.splice(0).map(({ manager }) => manager.close())));
  afterAll(() => server?.stop());

  async function openDevice(services?: HeadlessServices) {
    const device = await openTestDevice(server, services);
    openDevices.push(device);
    return device;
  }

  async function openSignedInDevice(phone: string, services?: HeadlessServices) {
    const device = await openDevice(services);
    await device.signIn(phone);
    return device;
  }

  return { getServer: () => server, openDevice, openSignedInDevice };
}
