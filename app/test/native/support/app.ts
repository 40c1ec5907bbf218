import { join } from 'node:path';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter } from 'react-native';
import { devControls } from '../../../../server/test/support/client';
import { keepTokens } from '../../../src/api/tokens';
import { signOut, useSession } from '../../../src/core/session';
import { startRemembering } from '../../../src/device/storage';
import { resetPhone } from './phone';

export const server = devControls(process.env.EXPO_PUBLIC_API_URL);

/** A new cinema, movie and showtime, at ₦2,000 a seat. */
export const makeShow = (options = {}) => server.anyone.post('/dev/cinemas', options);

/** A new customer who has bought these seats, and the tickets by seat. */
export async function ticketHolder(show, seats) {
  const user = await server.user({ balanceKobo: 1_000_000 });
  const hold = await user.post('/holds', { showtimeId: show.showtimeId, seats });
  await user.pay({ kind: 'movie', holdId: hold.id });
  const { items } = await user.get('/tickets');
  return { user, tickets: seats.map((seat) => items.find((ticket) => ticket.seat === seat)) };
}

/** Starts the app at a link: signed in as `user`, or signed out without one. */
export async function open(user?, initialUrl: string | null = '/') {
  if (user) {
    await keepTokens(user);
    await startRemembering();
    await useSession.setState({ me: await user.get('/me') });
  }
  return renderRouter(join(__dirname, '../../../src/app'), { initialUrl });
}

export const see = async (text) => (await screen.findAllByText(text))[0];

/** Strings outside any `Text`. A browser shows them, and on a phone they are an error. */
function bareStrings(node) {
  if (typeof node === 'string') return [node];
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(bareStrings);
}

export async function tap(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  expect(bareStrings(screen.UNSAFE_root)).toEqual([]);
  return fireEvent.press(button);
}

export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function enterPin(pin) {
  for (const digit of pin) await tap(digit);
}

export const report = (event, detail?) => act(async () => DeviceEventEmitter.emit(event, detail));

export function moveAppTo(state) {
  AppState.currentState = state;
  return report('appState:change', state);
}

export { screen, waitFor };

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // The server's answers arrive when they will, not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await signOut();
  resetPhone();
});
