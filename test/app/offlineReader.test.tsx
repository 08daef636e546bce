import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { deleteApp } from 'firebase/app';
import { StyleSheet } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { unsyncedMarkings } from '../../app/src/offline/tables';
import { openSavedPart, startOfflineApp } from './support/offlineApp';
import { preloadPageImage } from './support/pageImage';
import { hostClient, requestFocus, viewerMethods } from './support/webView';
import { listUiThreadFaults } from './support/workletCheck';

const mockWorklets = new Set();
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const hookNames = [
    'useAnimatedProps',
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ];
  const recordWorklets =
    (name) =>
    (...hookArguments) => {
      hookArguments
        .filter((value) => typeof value === 'function')
        .forEach((worklet) => mockWorklets.add(worklet));
      return reanimated[name](...hookArguments);
    };
  return {
    __esModule: true,
    ...reanimated,
    ...Object.fromEntries(hookNames.map((name) => [name, recordWorklets(name)])),
  };
});

const getViewer = () => screen.getByTestId('viewer', { includeHiddenElements: true });
/** expo-image passes its native view a list of sources. */
const getImageUri = (image) => [image.props.source].flat()[0].uri;
const pressControl = (name) => fireEvent.press(screen.getByLabelText(name));
const expectMeasure = (measure) =>
  waitFor(() => expect(screen.getByTestId('measure-readout')).toHaveTextContent(measure));

let services;
beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
  services = await startOfflineApp();
});
afterEach(() => deleteApp(services.auth.app));

test('a cold start with no network keeps the user signed in and lists their classes', async () => {
  await services.auth.authStateReady();
  expect(services.auth.currentUser.uid).toBe('student');
  expect(screen.getByText('Concert Band')).toBeVisible();
});

test("the Practice tab preloads a saved part's first page", async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Practice' }));
  await waitFor(() =>
    expect(preloadPageImage).toHaveBeenCalledWith(expect.stringContaining('/0-0-1800.jpg')),
  );
});

describe('a saved part', () => {
  beforeEach(openSavedPart);

  test('plays offline and turns its page', async () => {
    pressControl('Play');
    Date.now.mockReturnValue(1_016_000);
    await expectMeasure('9');
    expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
  });

  test('is drawn from pictures kept in the file system', () => {
    expect(new File(getImageUri(screen.getByLabelText('Page 1'))).textSync()).toBe('page');
  });

  test('is drawn by a WebView that loads a local page from the directory it may read', () => {
    const { source, allowingReadAccessToURL } = getViewer().props;
    expect(new File(source.uri).exists).toBe(true);
    expect(source.uri.startsWith(allowingReadAccessToURL)).toBe(true);
  });

  test('comes back at the same measure after the system kills the WebView during a render', async () => {
    pressControl('Play');
    Date.now.mockReturnValue(1_016_000);
    await screen.findByLabelText('Page 2');
    await screen.findByLabelText('Page 3', { includeHiddenElements: true });
    viewerMethods.renderPage.mockClear().mockReturnValueOnce(new Promise(() => {}));
    pressControl('Dark page');
    await waitFor(() => expect(viewerMethods.renderPage).toHaveBeenCalled());

    fireEvent(
      getViewer(),
      process.env.EXPO_OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone',
    );
    await waitFor(() => expect(getImageUri(screen.getByLabelText('Page 2'))).toContain('dark'));
    await expectMeasure('9');
  });

  test('turns its page for a pedal, whose key arrives through the focused WebView', async () => {
    expect(requestFocus).toHaveBeenCalled();
    await act(() => hostClient.current.notifyKeyDown('PageDown'));
    expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
  });

  test('leaves user interaction enabled around the WebView, which iOS requires for key events', () => {
    for (let view = getViewer(); view; view = view.parent) {
      expect(StyleSheet.flatten(view.props.style)?.pointerEvents).not.toBe('none');
    }
  });

  test('sends its clicks to the WebView', async () => {
    ['Practice options', 'Click', 'Close', 'Play'].forEach(pressControl);
    await waitFor(() => expect(viewerMethods.scheduleClicks).toHaveBeenCalled());
    expect(viewerMethods.scheduleClicks.mock.calls[0][0].slice(0, 2)).toMatchObject([
      { atEpochMs: 1_000_000, isDownbeat: true },
      { atEpochMs: 1_000_500, isDownbeat: false },
    ]);
  });

  test('plays at a tempo that was typed but not entered, as the field keeps its focus', async () => {
    fireEvent.changeText(screen.getByLabelText('Tempo'), '72');
    fireEvent(screen.getByLabelText('Play'), 'pressIn');
    pressControl('Play');
    await screen.findByLabelText('Pause');
    expect(screen.getByTestId('tempo-readout')).toHaveTextContent('72');
  });

  test('starts from a tapped bar', async () => {
    act(() => fireGestureHandler(getByGestureTestId('tap'), [{ state: State.END, x: 150, y: 400 }]));
    await expectMeasure('6');
  });

  test('keeps a stroke for later upload', async () => {
    pressControl('Pencil');
    await waitFor(() => expect(getByGestureTestId('stroke').config.enabled).toBe(true));
    act(() =>
      fireGestureHandler(getByGestureTestId('stroke'), [
        { x: 39, y: 0 },
        { x: 100, y: 0 },
        { x: 195, y: 0 },
      ]),
    );
    await waitFor(() =>
      expect(Object.values(unsyncedMarkings.getEntries())).toMatchObject([
        { marking: { points: [0.1, 0, 0.5, 0] } },
      ]),
    );
  });

  test('holds the wake lock until the reader is left', async () => {
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    pressControl('Back');
    await waitFor(() =>
      expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]),
    );
  });

  test('runs only worklets on the UI thread', async () => {
    ['Pencil', 'Play'].forEach(pressControl);
    Date.now.mockReturnValue(1_015_000);
    await screen.findByTestId('next-line', { includeHiddenElements: true });
    const gestures = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
    const gestureCallbacks = gestures
      .flatMap(({ handlers }) => Object.values(handlers))
      .filter((value) => typeof value === 'function');
    expect([...mockWorklets, ...gestureCallbacks].flatMap((worklet) => listUiThreadFaults(worklet))).toEqual(
      [],
    );
  });
});
