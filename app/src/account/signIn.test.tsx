import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { App } from '../App';
import { createFirebaseServices } from '../config/firebase';
import { writeDeviceAccount } from '../offline/deviceAccount';
import { deviceFiles } from '../platform/deviceFiles';

jest.mock('expo-linking', () => {
  const getLinkingURL = jest.fn();
  return {
    createURL: () => 'tactus://',
    getLinkingURL,
    clearInitialURL: () => getLinkingURL.mockReturnValue(null),
  };
});
jest.mock('firebase/auth', () => ({
  initializeAuth: () => ({ currentUser: null }),
  getReactNativePersistence: jest.fn(),
  onAuthStateChanged: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
  signOut: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: () => () => {},
}));

const USER = { uid: 'student', email: 'student@school.example' };
const services = createFirebaseServices({ projectId: 'demo-tactus', apiKey: 'key' });

const notifyAuthListener = async (user) => onAuthStateChanged.mock.lastCall[1](user);

async function startSignedOut() {
  render(<App services={services} />);
  await act(() => notifyAuthListener(null));
  await screen.findByText('Sign in to Tactus');
}

async function submitCredentials(email = USER.email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a-long-password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  getLinkingURL.mockReturnValue(null);
  signInWithEmailAndPassword.mockImplementation(() => notifyAuthListener(USER));
  signOut.mockImplementation(() => notifyAuthListener(null));
});

it('normalizes an address that the keyboard capitalized and padded', async () => {
  await startSignedOut();
  await submitCredentials('Student@school.example ');
  await screen.findByText('Your classes');
  expect(signInWithEmailAndPassword).toHaveBeenLastCalledWith(services.auth, USER.email, 'a-long-password');
});

it.each([
  ['auth/invalid-credential', /^That email and password don't match/],
  ['auth/too-many-requests', /^There have been too many tries/],
  ['auth/network-request-failed', /^Couldn't reach Tactus/],
])('shows %s as a sentence', async (code, expected) => {
  signInWithEmailAndPassword.mockRejectedValue(Object.assign(new Error(code), { code }));
  await startSignedOut();
  await submitCredentials();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(['tactus://join/K7M2QX', 'https://tactus.school.example/join/K7M2QX'])(
  'opens %s, which arrived while signed out',
  async (url) => {
    await startSignedOut();
    getLinkingURL.mockReturnValue(url);
    await submitCredentials();
    expect(await screen.findByLabelText('Join code')).toHaveDisplayValue('K7M2QX');
  },
);

it('says why to sign in when a join link opened the app', async () => {
  getLinkingURL.mockReturnValue('tactus://join/K7M2QX');
  await startSignedOut();
  expect(screen.getByText(/to join your class/)).toBeOnTheScreen();
});

it('does not submit on Enter in the email field while the password is empty', async () => {
  await startSignedOut();
  await act(async () => fireEvent(screen.getByLabelText('Email'), 'submitEditing'));
  expect(screen.queryByText('Enter your password.')).toBeNull();
});

it('does not reopen a link after a sign-out', async () => {
  getLinkingURL.mockReturnValue('tactus://account');
  await startSignedOut();
  await submitCredentials();
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await submitCredentials();
  expect(await screen.findByRole('tab', { name: 'Classes' })).toBeSelected();
});

it('removes a file that was written after the previous sign-out', async () => {
  await startSignedOut();
  await deviceFiles.writeFromUrl('late.pdf', 'data:application/pdf;base64,JVBERg==');
  await submitCredentials();
  await screen.findByText('Your classes');
  expect(await deviceFiles.getUri('late.pdf')).toBeNull();
});

it("starts as the device's last user, then follows the Auth SDK", async () => {
  await writeDeviceAccount({ userId: USER.uid, email: USER.email });
  render(<App services={services} />);
  await screen.findByText('Your classes');
  await act(() => notifyAuthListener(null));
  expect(await screen.findByText('Sign in to Tactus')).toBeOnTheScreen();
});
