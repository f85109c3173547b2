// Fluent Emoji by Microsoft (MIT licence), packaged by LobeHub.
import bankImage from '@lobehub/fluent-emoji-3d/assets/1f3e6.webp';
import bellImage from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import bulbImage from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import chartImage from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import checkImage from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import clipboardImage from '@lobehub/fluent-emoji-3d/assets/1f4cb.webp';
import cloudImage from '@lobehub/fluent-emoji-3d/assets/2601-fe0f.webp';
import contactsImage from '@lobehub/fluent-emoji-3d/assets/1f4c7.webp';
import diskImage from '@lobehub/fluent-emoji-3d/assets/1f4be.webp';
import driverImage from '@lobehub/fluent-emoji-3d/assets/1f473-1f3fd.webp';
import farmerImage from '@lobehub/fluent-emoji-3d/assets/1f468-1f3fd-200d-1f33e.webp';
import fuelImage from '@lobehub/fluent-emoji-3d/assets/26fd.webp';
import handshakeImage from '@lobehub/fluent-emoji-3d/assets/1f91d.webp';
import inboxImage from '@lobehub/fluent-emoji-3d/assets/1f4e5.webp';
import ledgerImage from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import lockImage from '@lobehub/fluent-emoji-3d/assets/1f510.webp';
import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f399-fe0f.webp';
import moneyImage from '@lobehub/fluent-emoji-3d/assets/1f4b0.webp';
import offlineImage from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import phoneImage from '@lobehub/fluent-emoji-3d/assets/1f4f1.webp';
import receiptImage from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import searchImage from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import stopwatchImage from '@lobehub/fluent-emoji-3d/assets/23f1-fe0f.webp';
import toolsImage from '@lobehub/fluent-emoji-3d/assets/1f6e0-fe0f.webp';
import tractorImage from '@lobehub/fluent-emoji-3d/assets/1f69c.webp';
import trashImage from '@lobehub/fluent-emoji-3d/assets/1f5d1-fe0f.webp';
import warningImage from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';

export const ILLUSTRATIONS = {
  bank: bankImage,
  bell: bellImage,
  bulb: bulbImage,
  camera: cameraImage,
  chart: chartImage,
  check: checkImage,
  clipboard: clipboardImage,
  cloud: cloudImage,
  contacts: contactsImage,
  disk: diskImage,
  driver: driverImage,
  farmer: farmerImage,
  fuel: fuelImage,
  handshake: handshakeImage,
  inbox: inboxImage,
  ledger: ledgerImage,
  lock: lockImage,
  microphone: microphoneImage,
  money: moneyImage,
  offline: offlineImage,
  phone: phoneImage,
  receipt: receiptImage,
  search: searchImage,
  stopwatch: stopwatchImage,
  tools: toolsImage,
  tractor: tractorImage,
  trash: trashImage,
  warning: warningImage,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
