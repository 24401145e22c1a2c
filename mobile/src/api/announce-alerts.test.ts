import { randomUUID } from 'node:crypto';
import { bytesOf, launch, standInServer } from '@/testing/app';

jest.mock('expo-router', () => ({}));

const [sale, lease] = [randomUUID(), randomUUID()];
const alert = (kind, caseId) => ({
  id: randomUUID(),
  kind,
  caseId,
  caseType: 'contract',
  officeName: 'Văn phòng công chứng Mẫu',
  status: null,
  read: false,
  createdAt: '2027-01-06T03:00:00Z',
});
let unread;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const server = standInServer();
  const serve = globalThis.fetch;
  globalThis.fetch = async (url, request) => {
    const reply = await serve(url, request);
    const inbox = bytesOf(JSON.stringify({ count: unread.length, newest: unread }));
    return url.endsWith('/alerts/unread')
      ? { ...reply, arrayBuffer: async () => inbox.buffer }
      : reply;
  };
  unread = [];
  await (await launch()).startSession(server.signIn());
});
afterEach(() => jest.clearAllTimers());

/** Wakes the app as the background task does, and returns what the phone was told to show. */
async function wake() {
  await (await launch()).catchUp();
  const { scheduleNotificationAsync, setBadgeCountAsync } = jest.requireMock('expo-notifications');
  return {
    shown: scheduleNotificationAsync.mock.calls.map(([{ content }]) => content),
    badge: setBadgeCountAsync.mock.lastCall[0],
  };
}

test("each case's newest alert is told once, across restarts, and names nothing of the case", async () => {
  unread = [alert('turn_to_sign', sale), alert('status_changed', sale), alert('invited', lease)];
  const body = 'Tap to open the case.';
  expect(await wake()).toEqual({
    badge: 3,
    shown: [
      { title: 'It is your turn to sign', body, data: { path: `/cases/${sale}` } },
      { title: 'You are invited to a case', body, data: { path: `/cases/${lease}` } },
    ],
  });
  expect(await wake()).toEqual({ badge: 3, shown: [] });

  unread = [alert('status_changed', lease), ...unread];
  expect((await wake()).shown).toMatchObject([{ title: 'A case has a new status' }]);
  unread = [];
  expect(await wake()).toEqual({ badge: 0, shown: [] });
});
