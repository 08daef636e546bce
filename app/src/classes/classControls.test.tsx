import { Picker } from '@react-native-picker/picker';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import Svg, { Path } from 'react-native-svg';

import { CLASS_RECORD, MEMBERSHIP, PIECE, SHEET } from '../../../test/app/support/records';
import { ServicesContext } from '../config/services';
import { saveInstrument, savePartPick } from '../data/memberships';
import { listOwnSheets } from './instrumentChoices';
import { createQrPath, formatTypedCode, getJoinLink, wrapClassName } from './invitation';
import { InvitationCard } from './InvitationCard';
import { QrDialog, ShareDialog } from './InvitationDialogs';
import { JoinCodeBar } from './JoinCodeBar';
import { MemberList } from './MemberSection';
import { PickInstrumentForm } from './PickInstrumentForm';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn() }));
jest.mock('../data/memberships', () => ({ saveInstrument: jest.fn(), savePartPick: jest.fn() }));

const SERVICES = { firestore: {}, webAppUrl: 'https://tactus.school.example' };

function renderWithProviders(element) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <ServicesContext value={SERVICES}>
      <QueryClientProvider client={client}>{element}</QueryClientProvider>
    </ServicesContext>,
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => jest.clearAllMocks());

describe('copying the join code', () => {
  beforeEach(() => renderWithProviders(<JoinCodeBar joinCode="K7M2QX" />));

  it('writes it to the clipboard', async () => {
    pressButton('Copy code');
    await screen.findByText('Code copied');
    expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
  });

  it('reports a refused write', async () => {
    setStringAsync.mockResolvedValueOnce(false);
    pressButton('Copy code');
    expect(await screen.findByText(/^Couldn't copy/)).toBeOnTheScreen();
  });
});

describe('the join link', () => {
  const EXPECTED_LINK = `https://tactus.school.example/join/${CLASS_RECORD.joinCode}`;

  it("is the web app's address in a QR code made on a phone", () => {
    renderWithProviders(<QrDialog classRecord={CLASS_RECORD} />);
    const qrPath = screen.getByLabelText(/^QR code/).findByType(Path);
    expect(qrPath.props.d).toBe(createQrPath(EXPECTED_LINK).path);
  });

  it('is copied from the invitation', async () => {
    renderWithProviders(<ShareDialog classRecord={CLASS_RECORD} />);
    pressButton('Copy link');
    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(EXPECTED_LINK);
  });

  it('is reduced to its code when pasted into the code field', () => {
    expect(formatTypedCode(`Join us: ${EXPECTED_LINK}.`)).toBe(CLASS_RECORD.joinCode);
  });

  it.each(['https://tactus.school.example/', 'tactus.school.example'])(
    'is the same when the setting is %s',
    (webAppUrl) => expect(getJoinLink(webAppUrl, CLASS_RECORD.joinCode)).toBe(EXPECTED_LINK),
  );
});

describe('the invitation card', () => {
  function shareCard() {
    renderWithProviders(<ShareDialog classRecord={CLASS_RECORD} />);
    screen.UNSAFE_getByType(InvitationCard).findByType(Svg).instance.toDataURL = (callback) =>
      callback(btoa('png bytes'));
    pressButton('Share invitation');
  }

  it('is shared as a PNG file', async () => {
    shareCard();

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, options] = shareAsync.mock.calls[0];
    expect(await new File(uri).text()).toBe('png bytes');
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Join Concert Band' });
  });

  it('reports a device that cannot share', async () => {
    isAvailableAsync.mockResolvedValueOnce(false);
    shareCard();
    expect(await screen.findByText("This device can't share files.")).toBeOnTheScreen();
  });

  it.each([
    ['Intermediate Symphonic Wind Ensemble', ['Intermediate', 'Symphonic Wind', 'Ensemble']],
    ['吹'.repeat(25), ['吹'.repeat(20), '吹'.repeat(5)]],
  ])('wraps the name %s', (name, expected) => {
    expect(wrapClassName(name)).toEqual(expected);
  });
});

describe("a student's parts", () => {
  const chorale = { ...PIECE, id: 'chorale', title: 'Chorale' };
  const choraleFlute = { ...SHEET, id: 'chorale-flute', pieceId: 'chorale', instrument: 'flute' };
  const choraleAlto = { ...SHEET, id: 'chorale-alto', pieceId: 'chorale', instrument: 'Alto' };
  const music = {
    classRecord: CLASS_RECORD,
    membership: MEMBERSHIP,
    picks: [],
    pieces: [PIECE, chorale],
    sheets: [choraleAlto, choraleFlute, SHEET],
  };
  const newMembership = { ...MEMBERSHIP, partId: null, instrument: null };

  async function pickAlto(props) {
    const onDone = jest.fn();
    renderWithProviders(<PickInstrumentForm {...props} onDone={onDone} />);
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', choraleAlto.id);
    pressButton('Save');
    await waitFor(() => expect(onDone).toHaveBeenCalled());
  }

  it('offers each instrument of the class once', () => {
    renderWithProviders(<PickInstrumentForm music={music} />);
    const { items } = screen.getByLabelText('Instrument').props;
    expect(items.map(({ label }) => label)).toEqual(['Choose…', 'Alto', 'Flute']);
  });

  it('saves a first choice as the instrument, even when it is made for one piece', async () => {
    await pickAlto({ music: { ...music, membership: newMembership }, piece: chorale });
    expect(saveInstrument).toHaveBeenCalledWith(SERVICES.firestore, newMembership, [], choraleAlto);
  });

  it('saves a later choice for one piece as a pick', async () => {
    await pickAlto({ music, piece: chorale });
    expect(savePartPick).toHaveBeenCalledWith(SERVICES.firestore, MEMBERSHIP, choraleAlto);
  });

  it('deletes the picks when the instrument changes', async () => {
    const picks = [{ id: chorale.id, partId: choraleFlute.id }];
    await pickAlto({ music: { ...music, picks } });
    expect(saveInstrument).toHaveBeenCalledWith(SERVICES.firestore, MEMBERSHIP, picks, choraleAlto);
  });

  it('orders the downloads with the live piece first', () => {
    expect(listOwnSheets(music, chorale.id)).toEqual([choraleFlute, SHEET]);
  });
});

describe('a list of 300 members', () => {
  const members = Array.from({ length: 300 }, (_, index) => ({
    ...MEMBERSHIP,
    id: String(index),
    displayName: `Student ${index + 1}`,
  }));
  beforeEach(() => renderWithProviders(<MemberList members={members} />));

  it('renders only the first page', () => {
    expect(screen.getAllByText(/^Student/)).toHaveLength(25);
  });

  it('finds a member beyond the first page', () => {
    fireEvent.changeText(screen.getByLabelText('Find a member'), '300');
    expect(screen.getByText(/^Student/)).toHaveTextContent('Student 300');
  });
});
