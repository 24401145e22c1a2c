import { ed25519 } from '@noble/curves/ed25519.js';
import { checkpointBytes, isSignedBy } from '@notary/core/proofs/receipt';
import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { Platform } from 'react-native';
import { bytesOf, storedText } from '@/testing/app';
import { runInBackground } from './background-task';
import { sha256, toHex } from './digest';
import { formWithFile } from './form-data';
import { sweepLeftovers } from './leftovers';
import { watchNetwork } from './network';
import { notify, watchNotificationTaps } from './notifications';
import { pickPictures, preparePhoto } from './photos';
import { pickDocument } from './pick-document';
import { writeSecret } from './secrets';
import { saveFile, shareFile } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

const ios = Platform.OS === 'ios';
const deed = {
  bytes: bytesOf('%PDF deed'),
  contentType: 'application/pdf',
  fileName: 'HN01/2027/000001.pdf',
};
beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('sha256 gives the published digest, also for a view into a larger buffer', async () => {
  expect(await sha256(bytesOf('-abc-').subarray(1, 4))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test("a ledger's signature is checked with no Web Crypto", () => {
  const secret = new Uint8Array(32).fill(7);
  const checkpoint = { officeId: 'office', size: 1, rootHash: 'ab', issuedAt: 'today' };
  const signature = toHex(ed25519.sign(checkpointBytes(checkpoint), secret));
  const key = toHex(ed25519.getPublicKey(secret));
  expect(typeof crypto).toBe('undefined');
  expect([1, 2].map(size => isSignedBy(key, { ...checkpoint, size, signature }))).toEqual([
    true,
    false,
  ]);
});

test("Expo's fetch can encode an upload straight from memory", async () => {
  const { body } = await convertFormDataAsync(formWithFile(bytesOf('photo')), 'edge');
  expect(Buffer.from(body).toString()).toMatch(
    /^--edge\r\ncontent-disposition: form-data; name="file"; filename="file"\r\n.*\r\n\r\nphoto\r\n--edge--/,
  );
});

test('secrets stay on this device, and the background task can read them', async () => {
  await writeSecret('name', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('watching the network polls no outside address', () => {
  const states = [];
  watchNetwork(connected => states.push(connected));
  [false, true, null].forEach(isConnected =>
    NetInfo.addEventListener.mock.calls[0][0]({ isConnected }),
  );
  const [{ reachabilityUrl, reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];
  expect([reachabilityUrl, reachabilityShouldRun()]).toEqual(['https://notary.test/health', false]);
  expect(states).toEqual([false, true, true]);
});

test('the background task reports how its work went', async () => {
  const work = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new Error('offline'));
  await runInBackground(work);
  const [name, task] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
});

describe('a photo', () => {
  const SHOT = 'file:///cache/Camera/shot.jpg';
  function shoot(size, uri = SHOT) {
    phone.files.set(uri, bytesOf('a face'));
    const saveAsync = async () => {
      phone.files.set('file:///cache/ImageManipulator/small.jpg', bytesOf('a face'));
      return {
        ...size,
        uri: 'file:///cache/ImageManipulator/small.jpg',
        base64: btoa(`jpeg of ${size.width},${size.height}`),
      };
    };
    const context = {
      release: jest.fn(),
      resize: smaller => ((size = smaller), context),
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    };
    ImageManipulator.manipulate = () => context;
    return uri;
  }

  test.each([
    [
      [3024, 4032],
      [2100, 2800],
    ],
    [
      [1000, 1400],
      [1000, 1400],
    ],
    [
      [1200, 6000],
      [1000, 5000],
    ],
  ])('of %j becomes %j, and leaves no file behind', async ([width, height], wanted) => {
    const photo = await preparePhoto(shoot({ width, height }), 'page');
    expect(Buffer.from(photo.bytes).toString()).toBe(`jpeg of ${wanted}`);
    expect(phone.files.size).toBe(0);
  });

  test('of 999 px is refused, and deleted all the same', async () => {
    await expect(preparePhoto(shoot({ width: 999, height: 4000 }), 'page')).rejects.toThrow(
      'Photo too small, retake',
    );
    expect(phone.files.size).toBe(0);
  });

  test('from the library arrives only once the picker has had time to close', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: SHOT }] });
    const received = jest.fn();
    void pickPictures(false).then(received);
    await jest.advanceTimersByTimeAsync(100);
    expect(received).toHaveBeenCalledTimes(ios ? 0 : 1);
    await jest.runAllTimersAsync();
    expect(received.mock.calls).toEqual([[[SHOT]]]);
  });

  test("in the user's own camera roll is never deleted", async () => {
    const own = shoot({ width: 1000, height: 1400 }, 'file:///storage/DCIM/Camera/own.jpg');
    await preparePhoto(own, 'page');
    expect([...phone.files.keys()]).toEqual([own]);
  });
});

describe('a PDF', () => {
  test('is shared under a safe name, and its readable copy stays until the sweep', async () => {
    await shareFile(deed);
    jest.runAllTimers();
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Handover/HN01-2027-000001.pdf', {
      mimeType: 'application/pdf',
    });
    expect(storedText()).toContain('%PDF');
    sweepLeftovers();
    expect(phone.files.size).toBe(0);
  });

  test('is saved to a chosen folder on Android, and through the share sheet on iOS', async () => {
    const folder = new Directory('content://downloads');
    folder.create();
    Directory.pickDirectoryAsync
      .mockResolvedValueOnce(folder)
      .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    await saveFile(deed);
    await saveFile(deed);
    jest.runAllTimers();
    expect(phone.files.has('content://downloads/HN01-2027-000001.pdf')).toBe(!ios);
    expect(shareAsync).toHaveBeenCalledTimes(ios ? 2 : 0);
  });

  test('is picked into memory, or refused by its size, and its copy is deleted', async () => {
    const uri = 'file:///cache/DocumentPicker/deed.pdf';
    const offer = size => {
      phone.files.set(uri, deed.bytes);
      getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'deed.pdf', size }] });
      return pickDocument(['application/pdf'], 2 ** 20);
    };
    expect(await offer(9)).toEqual({ bytes: deed.bytes, name: 'deed.pdf' });
    await expect(offer(2 ** 21)).rejects.toThrow('larger than 1 MB');
    expect(phone.files.size).toBe(0);
  });
});

describe('a notification', () => {
  const news = { id: 'case', title: 'News', body: 'Tap to open', path: '/cases/1' };

  test('opens its case when tapped, also when the tap starts the app', async () => {
    await notify(news);
    const response = {
      notification: { request: Notifications.scheduleNotificationAsync.mock.calls[0][0] },
    };
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    const opened = [];
    watchNotificationTaps(path => opened.push(path));
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
    expect(opened).toEqual(['/cases/1', '/cases/1']);
  });

  test('is not raised without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await notify(news);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
