import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { PIECE, SHEET } from '../../../test/app/support/records';
import { ServicesContext } from '../config/services';
import { ConfirmSheets } from './ConfirmSheets';

const client = new QueryClient();
const PENDING_SHEET = { ...SHEET, id: 'oboe', setupComplete: false };

function createElement(otherSheet) {
  const pieceSheets = { piece: PIECE, sheets: [otherSheet, PENDING_SHEET] };
  return (
    <ServicesContext value={{ firestore: {} }}>
      <QueryClientProvider client={client}>
        <ConfirmSheets label="Confirm Oboe" pieceSheets={pieceSheets} sheets={[PENDING_SHEET]} />
      </QueryClientProvider>
    </ServicesContext>
  );
}

it('offers the meter of a sheet that was set up after it mounted', () => {
  render(createElement({ ...SHEET, setupComplete: false }));

  screen.rerender(createElement({ ...SHEET, setupComplete: true, beatsPerMeasure: 3 }));

  expect(screen.getByLabelText('Beats per measure')).toHaveDisplayValue('3');
});
