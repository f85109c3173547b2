import { nativeSharing } from '@/services/sharing/nativeSharing';
import { describeOnPlatform } from '@/test/native/describeOnPlatform';
import { shareSheetModule, socialShareModule } from '@/test/native/nativeModules';

const FILE = { uri: 'file:///cache/Ramesh.pdf', name: 'Ramesh.pdf', mimeType: 'application/pdf' };
const SHARE = { file: FILE, title: 'Statement' };

function setInstalledPackage(installedName: string | null) {
  socialShareModule.isPackageInstalled.mockImplementation(async (name) => name === installedName);
}

beforeEach(() => jest.clearAllMocks());

test('the share sheet opens when WhatsApp is not installed', async () => {
  setInstalledPackage(null);

  await nativeSharing.shareFileOnWhatsApp(SHARE);

  expect(socialShareModule.shareSingle).not.toHaveBeenCalled();
  expect(shareSheetModule.shareAsync).toHaveBeenCalledWith(FILE.uri, {
    mimeType: 'application/pdf',
    dialogTitle: 'Statement',
  });
});

describeOnPlatform('android', () => {
  it.each([
    ['com.whatsapp', 'whatsapp'],
    ['com.whatsapp.w4b', 'whatsappbusiness'],
  ])("sends the file to the farmer's chat in %s", async (packageName, social) => {
    setInstalledPackage(packageName);

    await nativeSharing.shareFileOnWhatsApp({ ...SHARE, phone: '+919876543210' });

    expect(socialShareModule.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({ social, url: FILE.uri, whatsAppNumber: '919876543210' }),
    );
  });

  it('omits the whatsAppNumber key for a farmer without a phone', async () => {
    setInstalledPackage('com.whatsapp');

    await nativeSharing.shareFileOnWhatsApp(SHARE);

    expect(socialShareModule.shareSingle.mock.calls[0][0]).not.toHaveProperty('whatsAppNumber');
  });
});

describeOnPlatform('ios', () => {
  it('never calls react-native-share, which is not linked', async () => {
    await nativeSharing.shareFileOnWhatsApp(SHARE);

    expect(socialShareModule.isPackageInstalled).not.toHaveBeenCalled();
  });
});
