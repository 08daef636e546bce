import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

describe('a busy button', () => {
  const onPress = jest.fn();
  beforeEach(() => render(<Button label="Save" isBusy onPress={onPress} />));

  it('stays enabled, so that it keeps the keyboard focus', () => {
    expect(screen.getByRole('button', { busy: true })).toBeEnabled();
  });

  it('ignores a press', () => {
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).not.toHaveBeenCalled();
  });
});
