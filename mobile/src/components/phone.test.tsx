import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { queryClient } from '@/api/query-client';
import { Capture, DateField, PdfViewer, Screen, Select, Sheet } from '@/components';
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
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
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
const show = element =>
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
    </SafeAreaInsetsContext>,
  );

test('a secret sheet opens only once screenshots are blocked, and lifts the block as it closes', async () => {
  let blocked;
  preventScreenCaptureAsync.mockReturnValueOnce(new Promise(resolve => (blocked = resolve)));
  show(<Sheet visible secret title="PIN" onClose={jest.fn()} />);
  expect(screen.queryByText('PIN')).toBeNull();
  await act(async () => blocked());
  expect(screen.getByText('PIN')).toBeOnTheScreen();
  screen.unmount();
  expect(allowScreenCaptureAsync).toHaveBeenCalledWith(preventScreenCaptureAsync.mock.lastCall[0]);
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

test("a day picked late in the phone's evening is that day", () => {
  const onChange = jest.fn();
  const { open } = DateTimePickerAndroid;
  show(<DateField label="Born" value="1980-05-17" onChange={onChange} />);
  fireEvent.press(screen.getByLabelText('Born: 17/05/1980'));
  const picker = ios ? screen.UNSAFE_getByType(DateTimePicker).props : open.mock.calls[0][0];
  expect(picker.value.getDate()).toBe(17);
  act(() => picker.onValueChange({}, new Date(1979, 0, 2, 23, 59)));
  if (ios) fireEvent.press(screen.getByLabelText('Done'));
  expect(onChange.mock.calls).toEqual([['1979-01-02']]);
});

test('a picker reports an option, and never its placeholder', () => {
  const onChange = jest.fn();
  show(
    <Select
      label="Type"
      value=""
      options={[{ value: 'gift', label: 'Gift' }]}
      onChange={onChange}
    />,
  );
  if (ios) fireEvent.press(screen.getByLabelText('Type: Choose…'));
  ['', 'gift'].forEach(value => screen.UNSAFE_getByType(Picker).props.onValueChange(value));
  expect(onChange.mock.calls).toEqual([['gift']]);
});

test('a PDF is shown without the network, tells when its end is reached, and leaves no file', async () => {
  const onLastPage = jest.fn();
  show(<PdfViewer bytes={bytesOf('%PDF')} pageCount={3} onLastPage={onLastPage} />);
  const view = await screen.findByLabelText('Document');
  const moveTo = page =>
    act(() =>
      ios
        ? view.props.onScroll({
            nativeEvent: {
              contentOffset: { y: (page - 1) * 600 },
              layoutMeasurement: { height: 600 },
              contentSize: { height: 1800 },
            },
          })
        : view.props.onMessage({
            nativeEvent: {
              data: JSON.stringify({ type: 'position', page, pages: 3, atEnd: page === 3 }),
            },
          }),
    );
  expect(view.props.source).toEqual(
    ios ? { uri: expect.stringMatching(/^file:/) } : { html: '<viewer>' },
  );
  expect(view.props.onShouldStartLoadWithRequest({ url: 'https://notary.test/' })).toBe(false);

  moveTo(2);
  expect(onLastPage).not.toHaveBeenCalled();
  moveTo(3);
  expect(onLastPage).toHaveBeenCalled();
  screen.unmount();
  expect(storedText()).not.toContain('%PDF');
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
