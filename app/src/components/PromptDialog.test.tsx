import { render, screen, userEvent } from '@testing-library/react-native';
import * as z from 'zod';

import { PromptDialog } from './PromptDialog';

const onClose = jest.fn();
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const enterTitle = (text) => userEvent.paste(screen.getByLabelText('Title'), text);

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  render(
    <PromptDialog
      title="Rename piece"
      label="Title"
      initialText="March"
      schema={z.string()}
      submitLabel="Save"
      onSubmit={jest.fn()}
      onClose={onClose}
    />,
  );
});

it.each(['March', ' '])('closes without a question when the text is "%s"', async (text) => {
  await enterTitle(text);
  await pressButton('Close');
  expect(onClose).toHaveBeenCalled();
});

it('keeps typed text when the user declines to discard it', async () => {
  await enterTitle('Waltz');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Waltz');
});

it('closes when the user discards typed text', async () => {
  await enterTitle('Waltz');
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});

it('hides the question when no typed text is left', async () => {
  await enterTitle('Waltz');
  await pressButton('Close');
  await enterTitle('March');
  expect(screen.queryByText('Discard what you typed?')).toBeNull();
});
