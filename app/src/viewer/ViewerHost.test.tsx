import { render, screen, waitFor } from '@testing-library/react-native';

import { viewerMethods } from '../../../test/app/support/webView';
import { viewer } from './viewerClient';
import { ViewerHost } from './ViewerHost';

const FILE_URI = 'file:///flute.pdf';

const waitForWebView = () => screen.findByTestId('viewer', { includeHiddenElements: true });

test('a call waits for the new page when the host is mounted a second time', async () => {
  render(<ViewerHost />);
  await waitForWebView();
  screen.unmount();

  render(<ViewerHost />);
  const description = viewer.describeDocument(FILE_URI);
  await waitForWebView();

  await expect(description).resolves.toEqual({ pageCount: 3 });
});

test('a call in flight fails at once when the host is unmounted', async () => {
  render(<ViewerHost />);
  await waitForWebView();
  viewerMethods.describeDocument.mockClear().mockReturnValueOnce(new Promise(() => {}));
  const description = viewer.describeDocument(FILE_URI);
  await waitFor(() => expect(viewerMethods.describeDocument).toHaveBeenCalled());

  screen.unmount();

  await expect(description).rejects.toThrow('rejected pending call');
});
