import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findRecord } from '@/db/records';
import type { WorkSession } from '@/domain/entities';
import { queueConflicts } from '@/sync/conflicts';
import { addSession } from '@/test/builders';
import { renderSignedInApp } from '@/test/server/renderSignedInApp';
import { startStubApi, type StubApi } from '@/test/server/stubApi';
import { buildPulledPage, buildServerRecord } from '@/test/syncBuilders';
import { chooseOption, pressButton } from '@/test/userActions';

const OLDER_EDIT = { quantity: '1', amountPaise: 120_000, updatedAt: '2026-11-01T12:00:00.000Z' };
const NEWER_EDIT = { quantity: '3', amountPaise: 360_000, updatedAt: '2026-11-20T12:00:00.000Z' };

let api: StubApi;

beforeEach(async () => {
  api = await startStubApi();
});

afterEach(() => api.stop());

/** Opens the conflict between a local session of ₹2,400 and one version for each of `edits`. */
async function openConflict(edits: Partial<WorkSession>[]) {
  const app = await renderSignedInApp(api, {
    seedLedger: (ledger) => {
      const session = addSession(ledger);
      queueConflicts(
        ledger,
        edits.map((edit) => buildServerRecord('workSession', session, edit)),
      );
      return session;
    },
  });
  await app.openRoute('SyncStatus');
  await pressButton(/Changed on two phones/);
  await screen.findAllByRole('radio');
  return app;
}

describe('a conflict of two versions', () => {
  it('preselects the newer version', async () => {
    await openConflict([NEWER_EDIT]);

    expect(screen.getByRole('radio', { name: /Other phone/ })).toBeChecked();
  });

  it('keeps and backs up the chosen version', async () => {
    const { ledger, seeded } = await openConflict([NEWER_EDIT]);

    await chooseOption(/This phone/);
    await pressButton('Keep ₹2,400');

    await waitFor(() =>
      expect(findRecord(ledger, 'workSession', seeded.id)).toMatchObject({
        amountPaise: 240_000,
        syncState: 'synced',
      }),
    );
  });

  it('deletes the record when the deleted version is chosen', async () => {
    const { ledger, seeded } = await openConflict([{ ...NEWER_EDIT, deleted: true }]);

    await pressButton('Delete');

    expect(findRecord(ledger, 'workSession', seeded.id)).toBeNull();
  });

  it('explains a difference that no field shows', async () => {
    await openConflict([{ source: 'voice' }]);

    expect(screen.getByText(/^They differ only in a small detail/)).toBeOnTheScreen();
  });
});

describe('a conflict of three versions', () => {
  it('shows the version count', async () => {
    await openConflict([OLDER_EDIT, NEWER_EDIT]);

    expect(screen.getByText('Keep one of these 3 copies.')).toBeOnTheScreen();
  });

  it('preselects the newest version although it is queued', async () => {
    await openConflict([OLDER_EDIT, NEWER_EDIT]);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Newest.*₹3,600/);
  });

  it('is resolved by one choice', async () => {
    const { ledger, seeded } = await openConflict([OLDER_EDIT, NEWER_EDIT]);

    await chooseOption(/1 acre/);
    await pressButton('Keep ₹1,200');
    await screen.findByText('Backed up');

    expect(findRecord(ledger, 'workSession', seeded.id)?.amountPaise).toBe(120_000);
  });

  it('closes only its own screen on a double tap', async () => {
    const { getCurrentRoute } = await openConflict([OLDER_EDIT, NEWER_EDIT]);
    const button = screen.getByRole('button', { name: /^Keep/ });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(getCurrentRoute()?.name).toBe('SyncStatus');
  });
});

describe('a pull while the conflict is open', () => {
  async function pullEdit({ services, seeded }, edit: Partial<WorkSession>) {
    const serverRecord = buildServerRecord('workSession', seeded, { ...edit, version: 2 });
    api.setResponse('/sync/pull', { json: buildPulledPage([serverRecord]) });
    await act(async () => services.appLifecycle.emitForeground());
  }

  it('preselects a pulled version that is newer', async () => {
    const app = await openConflict([OLDER_EDIT]);

    await pullEdit(app, NEWER_EDIT);

    expect(await screen.findByRole('radio', { name: /₹3,600/ })).toBeChecked();
  });

  it("does not change the user's selection", async () => {
    const app = await openConflict([OLDER_EDIT]);
    await chooseOption(/This phone/);

    await pullEdit(app, NEWER_EDIT);
    await screen.findByText('₹3,600');

    expect(screen.getByRole('radio', { name: /This phone/ })).toBeChecked();
  });

  it('ends the conflict when it makes the versions equal', async () => {
    const app = await openConflict([NEWER_EDIT]);

    await pullEdit(app, {});

    expect(await screen.findByText('Nothing left to choose')).toBeOnTheScreen();
  });
});
