import type { Services } from '@/services/Services';
import { createHeadlessServices, type FakeServicesOptions } from '@/test/fakes/createHeadlessServices';
import { FakeAdBanner } from '@/test/fakes/FakeAdBanner';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { FakeDateTimePicker } from '@/test/fakes/FakeDateTimePicker';

/** One phone. Rendering the app again with the same services is a restart of that phone. */
export function createFakeServices(options?: FakeServicesOptions) {
  return {
    ...createHeadlessServices(options),
    AdBanner: FakeAdBanner,
    DateTimePicker: FakeDateTimePicker,
    camera: createFakeCamera(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
