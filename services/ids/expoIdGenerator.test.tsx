import { expoIdGenerator } from '@/services/ids/expoIdGenerator';

// The package's own Jest mock returns a constant.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function createIdAt(epochMs: number) {
  jest.spyOn(Date, 'now').mockReturnValueOnce(epochMs);
  return expoIdGenerator.createId();
}

afterEach(() => jest.restoreAllMocks());

it('creates ids that sort by creation time', () => {
  const ids = Array.from({ length: 20 }, (_, index) => createIdAt(1_800_000_000_000 + index));

  expect([...ids].sort()).toEqual(ids);
});

it('creates different ids within one millisecond', () => {
  expect(createIdAt(1_800_000_000_000)).not.toBe(createIdAt(1_800_000_000_000));
});
