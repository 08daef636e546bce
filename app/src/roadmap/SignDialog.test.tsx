import { render, screen, userEvent } from '@testing-library/react-native';

import { SignDialog } from './SignDialog';

const onAdd = jest.fn();
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

function renderDialog(roadmap, measure) {
  render(
    <SignDialog
      piece={{ roadmap, lastMeasure: 40 }}
      initialBar={{ from: measure, to: measure }}
      signs={[]}
      onAdd={onAdd}
      onClose={jest.fn()}
    />,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onAdd.mockClear();
});

it('adds no sign while the typed measure is invalid', async () => {
  renderDialog({}, 1);
  await userEvent.paste(screen.getByLabelText('Measure'), '99');

  await pressButton('Segno');

  expect(onAdd).not.toHaveBeenCalled();
});

it('steps to the next measure where the printed numbers have restarted', async () => {
  renderDialog({ numbering: [{ measure: 21, printed: 1 }] }, 25);
  await pressButton('Increase Measure');

  await pressButton('Segno');

  expect(onAdd).toHaveBeenCalledWith({ type: 'segno', measureIndex: 25 });
});
