import { playedOrder } from '@tactus/core';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { JumpDialog } from './JumpDialog';
import { LoopDialog } from './LoopDialog';

/** Measures 1 to 4 are repeated, and the printed numbers start again at measure 21. */
const PIECE = {
  roadmap: { repeats: [{ from: 1, to: 4 }], numbering: [{ measure: 21, printed: 1 }] },
  lastMeasure: 32,
};

function renderDialog(Component, measure) {
  const controls = {
    piece: PIECE,
    order: playedOrder(PIECE.roadmap, PIECE.lastMeasure),
    start: { measure, pass: 1 },
    jumpTo: jest.fn(),
    changeLoop: jest.fn(),
  };
  render(<Component controls={controls} initialMeasure={measure} onClose={jest.fn()} />);
  return controls;
}

function submitText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

describe('Enter', () => {
  test('jumps to the typed measure', () => {
    const { jumpTo } = renderDialog(JumpDialog, 5);
    submitText('Measure', '9');
    expect(jumpTo.mock.calls).toEqual([[{ measure: 9, pass: 1 }]]);
  });

  test('offers the passes of a repeated measure', () => {
    const { jumpTo } = renderDialog(JumpDialog, 5);
    submitText('Measure', '2');
    expect(screen.getByLabelText('Second time')).toBeOnTheScreen();
    expect(jumpTo).not.toHaveBeenCalled();
  });

  test('sets the typed loop', () => {
    const { changeLoop } = renderDialog(LoopDialog, 5);
    submitText('Last measure', '12');
    expect(changeLoop.mock.calls).toEqual([[{ from: 5, to: 12 }]]);
  });

  test('refuses a loop that runs backwards', () => {
    const { changeLoop } = renderDialog(LoopDialog, 9);
    submitText('Last measure', '6');
    expect(screen.getByText('The last measure must be played after the first.')).toBeOnTheScreen();
    expect(changeLoop).not.toHaveBeenCalled();
  });
});

describe('where printed numbers start again', () => {
  test('a typed number stays in the current numbering', () => {
    const { changeLoop } = renderDialog(LoopDialog, 21);
    submitText('Last measure', '8');
    expect(changeLoop).toHaveBeenCalledWith({ from: 21, to: 28 });
  });

  test('a number that the current numbering lacks is found in another', () => {
    const { jumpTo } = renderDialog(JumpDialog, 21);
    submitText('Measure', '15');
    expect(jumpTo).toHaveBeenCalledWith({ measure: 15, pass: 1 });
  });
});
