import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PageImage } from './PageImage';

jest.unmock('./PageImage');

test('the native view is configured to share one full-size bitmap', () => {
  render(<PageImage uri="file:///pages/0.jpg" label="Page 1" style={{ width: 390, height: 552 }} />);

  expect(screen.getByLabelText('Page 1').props).toMatchObject(
    Platform.select({
      ios: { cachePolicy: 'memory', allowDownscaling: false },
      android: { resizeMethod: 'none' },
    }),
  );
});

test("the native view's load event calls onLoadEnd", () => {
  const onLoadEnd = jest.fn();
  render(<PageImage uri="file:///pages/0.jpg" label="Page 1" onLoadEnd={onLoadEnd} />);

  fireEvent(screen.getByLabelText('Page 1'), Platform.select({ ios: 'load', android: 'loadEnd' }), {
    nativeEvent: {},
  });

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});
