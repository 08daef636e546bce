import { buildBarTable } from '@tactus/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SAVED_SHEET } from '../../../test/app/support/records';
import { RoadmapMusic } from './RoadmapMusic';

jest.mock('../reader/TileView', () => ({ TileView: () => null }));
jest.useFakeTimers();

const REST_LINE = {
  ...SAVED_SHEET.pages[0].lines[0],
  measures: 9,
  barlines: [0.1, 0.3, 0.5],
  measuresPerBar: [1, 8],
};

function renderMusic(props) {
  const table = buildBarTable([{ rotation: 0, lines: [REST_LINE] }], 1);
  render(<RoadmapMusic savedSheet={SAVED_SHEET} table={table} numbering={{}} signs={[]} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320, height: 400 } } });
}

it('reports all measures of a pressed multi-bar rest', () => {
  const onBarPress = jest.fn();
  renderMusic({ onBarPress });

  fireEvent.press(screen.getByTestId('bar-2', { includeHiddenElements: true }));

  expect(onBarPress).toHaveBeenCalledWith({ from: 2, to: 9 });
});

it('labels a multi-bar rest with the sign of its last measure', () => {
  renderMusic({ signs: [{ type: 'fine', measureIndex: 8 }] });

  expect(screen.getByTestId('bar-2', { includeHiddenElements: true })).toHaveTextContent(/Fine/);
});
