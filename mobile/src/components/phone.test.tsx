import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { useState } from 'react';
import { BackHandler, Linking, Platform, ScrollView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { queryClient, rereadReplies } from '@/api/query-client';
import {
  Capture,
  DateField,
  ListScreen,
  PdfViewer,
  Screen,
  Select,
  Sheet,
  Text,
} from '@/components';
import { ArchiveScreen } from '@/screens/cases/ArchiveScreen';
import { ShareButton } from '@/screens/documents/ShareButton';
import { i18n } from '@/lang';
import { HomeRedirect } from '@/navigation/Guard';
import { RootLayout } from '@/navigation/RootLayout';
import { TabsLayout } from '@/navigation/TabsLayout';
import { endSession, refreshUser, startSession } from '@/stores/session';
import { bytesOf, standInServer, storedText } from '@/testing/app';
import { StartScreen } from '@/screens/start/StartScreen';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  allowScreenCaptureAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
const mockPostToPage = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement, forwardRef, useImperativeHandle } = jest.requireActual('react');
  return {
    WebView: forwardRef(function WebView(props, ref) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostToPage }));
      return createElement('WebView', props);
    }),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true],
  isLoaded: () => true,
  loadAsync: async () => undefined,
  renderToImageAsync: async () => ({ uri: 'icon' }),
}));
jest.mock('@/pdf/viewer-html', () => ({ loadViewerHtml: async () => '<viewer>' }));

const ios = Platform.OS === 'ios';
const wrapper = ({ children }) => (
  <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </SafeAreaInsetsContext>
);
const show = element => render(element, { wrapper });

test('a secret sheet opens only once screenshots are blocked, and lifts the block as it closes', async () => {
  let blocked;
  preventScreenCaptureAsync.mockReturnValueOnce(new Promise(resolve => (blocked = resolve)));
  show(<Sheet visible secret title="PIN" onClose={jest.fn()} />);
  expect(screen.queryByText('PIN')).toBeNull();
  await act(async () => blocked());
  expect(await screen.findByText('PIN')).toBeOnTheScreen();
  screen.unmount();
  expect(allowScreenCaptureAsync).toHaveBeenCalledWith(preventScreenCaptureAsync.mock.lastCall[0]);
});

test('on iOS, a sheet that replaces another opens after that one has gone', async () => {
  const step = title => <Sheet key={title} visible title={title} onClose={jest.fn()} />;
  show(step('First'));
  await screen.findByText('First');
  screen.rerender(step('Second'));
  expect(screen.queryAllByText(/First|Second/)).toHaveLength(ios ? 0 : 1);
  await screen.findByText('Second');
});

test("on iOS, the system's share sheet never opens over a sheet of ours", async () => {
  let oursWasOpen;
  shareAsync.mockImplementationOnce(async () => {
    oursWasOpen = screen.queryByLabelText('Close') !== null;
  });
  show(<ShareButton file={{ bytes: bytesOf('%PDF'), contentType: 'application/pdf' }} />);
  fireEvent.press(screen.getByLabelText('Share'));
  fireEvent.press(await screen.findByText(i18n.t('signing.document.shareHint')));
  await waitFor(() => expect(oursWasOpen).toBe(!ios));
});

describe('the camera', () => {
  const capture = async (purpose, granted) => {
    useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
    show(
      <Capture
        visible
        purpose={purpose}
        title="Photo"
        specimens={['contract']}
        onPhoto={jest.fn()}
        onClose={jest.fn()}
      />,
    );
    await screen.findByText('Photo');
  };

  test('when denied, says why it is needed and leads to the settings', async () => {
    await capture('selfie', false);
    expect(screen.getByText(/needed to photograph your ID card/)).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Open settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.queryByLabelText('Choose from library')).toBeNull();
  });

  test('offers the library for a page, a torch once ready, and no specimen outside a demo', async () => {
    await capture('page', true);
    expect(screen.getByLabelText('Take photo')).toBeDisabled();
    act(() => screen.UNSAFE_getByType('CameraView').props.onCameraReady());
    fireEvent.press(screen.getByLabelText('Turn the torch on'));
    expect(screen.UNSAFE_getByType('CameraView').props).toMatchObject({
      facing: 'back',
      enableTorch: true,
    });
    expect(screen.getByLabelText('Take photo')).toBeEnabled();
    expect(screen.getByLabelText('Choose from library')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Use a specimen photo')).toBeNull();
  });
});

test("a day picked late in the phone's evening is that day, also before 1970", async () => {
  const onChange = jest.fn();
  const { open } = DateTimePickerAndroid;
  show(<DateField label="Born" value="1980-05-17" max="2027-01-06" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Born: 17/05/1980'));
  if (ios) await screen.findByLabelText('Done');
  const picker = ios ? screen.UNSAFE_getByType(DateTimePicker).props : open.mock.calls[0][0];
  expect(picker.value.getDate()).toBe(17);
  // Android's picker takes a missing earliest day as the start of 1970.
  const chosen = Math.max(new Date(1949, 0, 2, 23, 59), picker.minimumDate ?? 0);
  act(() => picker.onValueChange({}, new Date(chosen)));
  if (ios) fireEvent.press(screen.getByLabelText('Done'));
  expect(onChange.mock.calls).toEqual([['1949-01-02']]);
});

test('a picker reports an option, and never its placeholder', async () => {
  const onChange = jest.fn();
  show(
    <Select
      label="Type"
      value=""
      options={[{ value: 'gift', label: 'Gift' }]}
      onChange={onChange}
    />,
  );
  if (ios) {
    fireEvent.press(screen.getByLabelText('Type: Choose…'));
    await screen.findByLabelText('Done');
  }
  ['', 'gift'].forEach(value => screen.UNSAFE_getByType(Picker).props.onValueChange(value));
  expect(onChange.mock.calls).toEqual([['gift']]);
});

describe('a PDF', () => {
  const page = () => screen.getByLabelText('Document');
  const says = report =>
    act(() => page().props.onMessage({ nativeEvent: { data: JSON.stringify(report) } }));
  const open = async onLastPage => {
    show(<PdfViewer bytes={bytesOf('%PDF')} onLastPage={onLastPage} />);
    await screen.findByLabelText('Document');
    mockPostToPage.mockClear();
    says({ type: 'ready' });
  };
  const told = () => mockPostToPage.mock.calls.map(([text]) => JSON.parse(text));
  const opening = { type: 'open', length: 4 };

  test('is shown with no network and no file, and its end is reached by a button too', async () => {
    const onLastPage = jest.fn();
    await open(onLastPage);
    const { source, onShouldStartLoadWithRequest: mayLoad } = page().props;
    expect(source).toEqual({ html: '<viewer>', baseUrl: 'https://localhost/' });
    // iOS asks about the page's own address too.
    expect([source.baseUrl, 'https://notary.test/'].map(url => mayLoad({ url }))).toEqual([
      true,
      false,
    ]);
    expect(storedText()).not.toContain('%PDF');

    says({ type: 'position', page: 2, pages: 3, atEnd: false });
    fireEvent.press(screen.getByLabelText('Go to last page'));
    expect(told()).toEqual([opening, { type: 'end' }]);
    expect(onLastPage).not.toHaveBeenCalled();
    says({ type: 'position', page: 3, pages: 3, atEnd: true });
    expect(onLastPage).toHaveBeenCalled();
  });

  test('gets nothing until its file is checked, and then only the parts that it asks for', async () => {
    const onShown = jest.fn();
    let deliver;
    function Downloading() {
      const [bytes, setBytes] = useState();
      deliver = setBytes;
      return <PdfViewer bytes={bytes} waitingFor="Checking" onShown={onShown} />;
    }
    show(<Downloading />);
    const started = await screen.findByLabelText('Document');
    mockPostToPage.mockClear();
    says({ type: 'ready' });
    screen.getByLabelText('Checking');
    expect(told()).toEqual([]);

    act(() => deliver(bytesOf('%PDF')));
    expect(page() === started).toBe(true);
    says({ type: 'wants', begin: 1, end: 3 });
    expect(told()).toEqual([opening, { type: 'range', begin: 1, bytes: btoa('PD') }]);
    expect(onShown).not.toHaveBeenCalled();
    says({ type: 'position', page: 1, pages: 3, atEnd: false });
    expect(onShown).toHaveBeenCalledTimes(1);
  });

  test("opens again after the system has killed the page's process", async () => {
    await open();
    const killed = page();
    act(() => killed.props[ios ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']());
    expect(page() === killed).toBe(false);
    says({ type: 'ready' });
    expect(told()).toEqual([opening, opening]);
  });
});

test("the system's back button does what the screen's own does, while that screen is in front", () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(() => void [...listeners].reverse().some(listener => listener()));
  const onBack = jest.fn();
  const app = renderRouter({
    index: () => <Screen onBack={onBack} />,
    next: () => <Screen />,
    _layout: () => <Stack />,
  });
  act(() => router.push('/next'));
  pressBack();
  expect([app.getPathname(), onBack.mock.calls.length]).toEqual(['/', 0]);
  pressBack();
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('a list draws the rows that fit, of a thousand', async () => {
  const items = Array.from({ length: 1000 }, (_, index) => `Row ${index}`);
  const list = { data: items, items, error: null, refetch: jest.fn() };
  show(
    <ListScreen
      list={list}
      keyOf={String}
      renderItem={row => <Text>{row}</Text>}
      empty={null}
      recycle
    />,
  );
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout } });
  await screen.findByText('Row 0');
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(40);
});

test('a list is reread on return, unless its reader has gone past five pages', async () => {
  const server = standInServer();
  await startSession(server.signIn());
  const asked = [];
  server.archive = (cursor = '1') => {
    asked.push(Number(cursor));
    return { items: [], nextCursor: `${Number(cursor) + 1}` };
  };
  const pagesAskedBy = async step => {
    asked.length = 0;
    await act(async () => void step());
    await act(() => jest.advanceTimersByTimeAsync(100));
    return [...asked];
  };
  const more = () => fireEvent.press(screen.getByLabelText('Show more'));
  const leaveAndReturn = async () => {
    await pagesAskedBy(() => router.push('/next'));
    return pagesAskedBy(router.back);
  };
  renderRouter(
    { index: ArchiveScreen, next: () => <Screen />, _layout: () => <Stack /> },
    { wrapper },
  );
  await screen.findByLabelText('Show more');

  for (const page of [2, 3, 4, 5]) expect(await pagesAskedBy(more)).toEqual([page]);
  expect(await leaveAndReturn()).toEqual([1, 2, 3, 4, 5]);

  expect(await pagesAskedBy(more)).toEqual([6]);
  expect(await leaveAndReturn()).toEqual([]);
  // A command must still show, so it cuts the list back.
  expect(await pagesAskedBy(rereadReplies)).toEqual([1, 2, 3, 4, 5]);
  await act(endSession);
});

test('the native tabs and the guards follow the account through its stages', async () => {
  const server = standInServer();
  const titled = names => names.map(name => [name, () => <Screen title={`at ${name}`} />]);
  const tabs = ['requests', 'queue', 'statistics', 'sync', 'archive', 'verify', 'profile'].map(
    tab => `(tabs)/${tab}`,
  );
  const app = renderRouter(
    {
      _layout: RootLayout,
      index: HomeRedirect,
      '(tabs)/_layout': TabsLayout,
      '(tabs)/start': StartScreen,
      ...Object.fromEntries(
        titled(['sign-in', 'register', 'unlock', 'books', 'check/[code]', ...tabs]),
      ),
    },
    { initialUrl: '/books' },
  );
  const arrives = async (path, text) => {
    await screen.findByText(text);
    expect(app.getPathname()).toBe(path);
  };
  await arrives('/sign-in', 'at sign-in');
  act(() => router.push('/check/ABC'));
  await arrives('/check/ABC', 'at check/[code]');
  act(() => router.back());

  const session = server.signIn({ deviceKnown: false, fullName: null, role: 'manager' });
  await act(() => startSession(session));
  await arrives('/start', 'This device is not confirmed yet');

  server.change(session.user.id, { deviceKnown: true });
  await act(refreshUser);
  await arrives('/statistics', 'at (tabs)/statistics');

  server.change(session.user.id, { role: 'citizen' });
  await act(refreshUser);
  await arrives('/requests', 'at (tabs)/requests');

  act(() => router.push('/books'));
  await act(endSession);
  await arrives('/sign-in', 'at sign-in');
  expect(screen.queryByText('at books')).toBeNull();
});
