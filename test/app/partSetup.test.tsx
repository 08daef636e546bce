import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createBlankPages, createEvenLines } from '@tactus/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ServicesContext } from '../../app/src/config/services';
import { saveLayout } from '../../app/src/data/layouts';
import { SheetEditor } from '../../app/src/setup/editor/SheetEditor';
import { viewer } from '../../app/src/viewer/viewerClient';
import { PIECE, SAVED_SHEET, SHEET } from './support/records';
import { listUiThreadFaults } from './support/workletCheck';

jest.mock('../../app/src/data/layouts', () => ({ saveLayout: jest.fn() }));
jest.mock('../../app/src/viewer/viewerClient', () => ({
  viewer: { ...jest.requireActual('./support/webView').viewerMethods, detectPage: jest.fn() },
}));

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const Stack = createNativeStackNavigator();
const client = new QueryClient({
  defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
});
const services = { mediaStore: { getLocal: async () => 'file:///flute.pdf' } };
const onOutdated = jest.fn();
const onSaved = jest.fn();
const PAGE_HEIGHT = 400;

function createEditor(savedSheet, serverSheet) {
  const pieceSheets = { piece: PIECE, sheets: [serverSheet] };
  const editorProps = { savedSheet, pieceSheets, onSaved, onOutdated };
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="PartSetup">
                {() => <SheetEditor {...editorProps} saveLabel="Save" />}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

async function renderEditor(savedSheet = SAVED_SHEET) {
  await renderAsync(createEditor(savedSheet, savedSheet.sheet));
  fireEvent(screen.getByTestId('page-area'), 'layout', {
    nativeEvent: { layout: { width: 300, height: PAGE_HEIGHT } },
  });
}

async function pressControl(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'pressIn'));
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function findGesture(testId) {
  return screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(({ props }) => props.children.props.testID === testId).props.gesture;
}

async function saveAndGetPages() {
  await pressControl('Save');
  await waitFor(() => expect(saveLayout).toHaveBeenCalled());
  return saveLayout.mock.calls[0][2].pages;
}

afterEach(() => {
  client.clear();
  saveLayout.mockClear();
  onOutdated.mockClear();
  onSaved.mockClear();
});

test('a count that was typed but not entered is saved', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Lines per page'), '3');

  expect((await saveAndGetPages()).map((page) => page.lines.length)).toEqual([3, 3, 3]);
});

test('a count outside its range names the range and blocks the save', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Lines per page'), '21');

  await pressControl('Save');

  expect(screen.getByText('Lines per page must be a whole number from 1 to 20.')).toBeVisible();
  expect(saveLayout).not.toHaveBeenCalled();
});

test('a drag moves the selected line', async () => {
  await renderEditor();
  await pressControl('Line 1, 4 measures');

  await act(async () =>
    fireGestureHandler(findGesture('selected-line'), [
      { translationY: 0 },
      { translationY: PAGE_HEIGHT / 10 },
    ]),
  );

  const [page] = await saveAndGetPages();
  expect(page.lines[0].topFraction).toBeCloseTo(SAVED_SHEET.pages[0].lines[0].topFraction + 0.1, 5);
});

test('a drag runs only worklets on the UI thread', async () => {
  await renderEditor();
  await pressControl('Line 1, 4 measures');

  const { onUpdate, onEnd } = findGesture('selected-line').handlers;

  expect([onUpdate, onEnd].flatMap((callback) => listUiThreadFaults(callback))).toEqual([]);
});

test('a barline can be added and moved without a gesture', async () => {
  await renderEditor();
  for (const label of ['Line 1, 4 measures', 'Split bar 1', 'Fine-tune', 'Move bar end right'])
    await pressControl(label);

  const [page] = await saveAndGetPages();
  expect(page.lines[0].barlines.slice(0, 3)).toEqual([0.07, 0.1825, 0.285].map((x) => expect.closeTo(x, 5)));
});

test('undo returns to the line that was edited', async () => {
  await renderEditor();
  for (const label of ['Line 2, 4 measures', 'Increase Line 2: measures', 'Show page 3', 'Undo'])
    await pressControl(label);

  expect(screen.getByText('Measures 5–8')).toBeVisible();
});

test("a line's measures are shown with their printed numbers", async () => {
  const roadmap = { numbering: [{ measure: 1, printed: 101 }] };
  await renderEditor({ ...SAVED_SHEET, piece: { ...PIECE, roadmap } });

  await pressControl('Line 2, 4 measures');

  expect(screen.getByText('Measures 105–108')).toBeVisible();
});

describe('a newer layout on the server', () => {
  const publishLayout = (setupComplete) =>
    screen.rerenderAsync(createEditor(SAVED_SHEET, { ...SHEET, layoutVersion: 'second', setupComplete }));
  beforeEach(() => renderEditor());

  test('replaces a draft without edits', async () => {
    await publishLayout(true);

    expect(onOutdated).toHaveBeenCalled();
  });

  test('does not replace a draft with edits', async () => {
    await pressControl('Increase Lines per page');

    await publishLayout(true);

    expect(onOutdated).not.toHaveBeenCalled();
  });

  test('does not replace the draft if it comes from background detection', async () => {
    await publishLayout(false);

    expect(onOutdated).not.toHaveBeenCalled();
  });
});

test('a retry after a lost response repeats the request and closes the editor', async () => {
  saveLayout.mockRejectedValueOnce(new Error('No response'));
  await renderEditor();
  await pressControl('Save');
  await screen.findByText('Something went wrong. Try again.');
  const firstEdit = saveLayout.mock.calls[0][2];
  await screen.rerenderAsync(createEditor(SAVED_SHEET, { ...SHEET, layoutVersion: firstEdit.requestId }));

  await pressControl('Save');

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(saveLayout.mock.calls[1][2]).toEqual(firstEdit);
});

test('detection that finishes late leaves a correction alone', async () => {
  let finishDetection;
  viewer.detectPage.mockReturnValue(new Promise((resolve) => (finishDetection = resolve)));
  await renderEditor({
    ...SAVED_SHEET,
    sheet: { ...SHEET, layoutVersion: null },
    pages: createBlankPages(3),
  });
  await pressControl('Add line');

  const evidence = {
    source: 'detected',
    printedNumber: null,
    alternatives: [],
    upbeatCount: 0,
    uncertainRests: [],
  };
  finishDetection({
    rotation: 0,
    lines: createEvenLines(5, 4, 'portrait').map((line) => ({ ...line, ...evidence })),
  });
  await screen.findByText('Found 11 lines. None to check.');

  expect((await saveAndGetPages()).map((page) => page.lines.length)).toEqual([1, 5, 5]);
});
