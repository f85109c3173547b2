import { InvalidRecordError } from '@/db/errors';
import { findRecord } from '@/db/records';
import { addFuelFill } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';
import { createFakePhotos, FAKE_IMAGE } from '@/test/fakes/fakePhotos';

import { saveFillWithPhoto } from './saveFillWithPhoto';

let ledger;
let photos;
let fill;

beforeEach(async () => {
  ledger = createTestLedger();
  photos = createFakePhotos();
  fill = addFuelFill(ledger, { photoId: ledger.createId() });
  await photos.savePhoto(fill.photoId, FAKE_IMAGE);
});

function saveChanges(changes) {
  const output = { ...fill, supplierFarmerId: null, newPhoto: null, ...changes };
  return saveFillWithPhoto(ledger, { photos, crashReporter: { reportError: jest.fn() } }, output, fill);
}

it('keeps the file of an unchanged photo', async () => {
  await saveChanges({ litres: '41' });

  expect([...photos.savedUris.keys()]).toEqual([fill.photoId]);
});

it('deletes the file of a replaced photo', async () => {
  await saveChanges({ photoId: null, newPhoto: FAKE_IMAGE });

  expect([...photos.savedUris.keys()]).toEqual([findRecord(ledger, 'fuelFill', fill.id).photoId]);
});

it('keeps only the previous photo when the write fails', async () => {
  await expect(saveChanges({ photoId: null, newPhoto: FAKE_IMAGE, litres: '0' })).rejects.toThrow(
    InvalidRecordError,
  );

  expect([...photos.savedUris.keys()]).toEqual([fill.photoId]);
});
