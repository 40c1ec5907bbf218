import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform, Share } from 'react-native';
import {
  enterPin,
  fill,
  makeShow,
  moveAppTo,
  open,
  report,
  screen,
  see,
  server,
  tap,
  ticketHolder,
  waitFor,
} from './support/app';
import { phone } from './support/phone';

/** Starts the app signed out, with the link where each system leaves it. */
function launchBy(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return open(undefined, null);
}

async function askForCode(number) {
  await fill('Phone number', number);
  await tap('Send me a code');
  return screen.findByLabelText('6-digit code');
}

async function signIn(number) {
  await askForCode(number);
  await fill('6-digit code', await server.codeFor(number));
}

test('a ticket’s link opens after sign-in, and the token is kept only in secure storage', async () => {
  const { user, tickets } = await ticketHolder(await makeShow(), ['F7']);
  await launchBy(`faaji://tickets/${tickets[0].id}`);
  await signIn(user.phone);
  await screen.findByLabelText('Ticket QR code');

  const refreshToken = phone.keychain.get('refreshToken');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(refreshToken);
  expect(await server.anyone.post('/auth/refresh', { refreshToken })).toHaveProperty('accessToken');
});

test('a movie’s link tapped during sign-up opens after the new PIN, and the movie can be shared', async () => {
  const { movieId } = await makeShow();
  const links = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const shareSheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open();
  await see('Sign in or open an account');
  for (const [, hear] of links.mock.calls) await hear({ url: `faaji://movies/${movieId}` });

  await signIn(Platform.select({ ios: '0703 555 0101', android: '0703 555 0102' }));
  await enterPin('2580');
  await enterPin('2580');
  await tap(/^Share this/);
  expect(shareSheet).toHaveBeenCalledWith({
    message: `Third Mainland on Faaji: ${process.env.EXPO_PUBLIC_API_URL}/movies/${movieId}`,
  });
});

test('the phone may fill in the code, and going back keeps the number', async () => {
  const user = await server.user();
  await open();
  const field = await askForCode(user.phone);
  expect(field).toHaveProp('autoComplete', Platform.select({ ios: 'one-time-code', android: 'sms-otp' }));

  await (Platform.OS === 'android' ? report('hardwareBackPress') : tap('Close'));
  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(new RegExp(user.phone.slice(-4)));
});

test('on return from the background, the stream reconnects and what was missed arrives', async () => {
  const [user, friend] = [await server.user(), await server.user({ balanceKobo: 500_000 })];
  const connections = () => phone.requests.filter((request) => request === 'GET /v1/stream');
  await open(user, '/notices');
  await waitFor(() => expect(connections()).toHaveLength(1));

  await moveAppTo('background');
  await friend.pay({ kind: 'send', phone: user.phone, amountKobo: 70_000 });
  await moveAppTo('active');
  await see(/₦700/);

  await friend.pay({ kind: 'send', phone: user.phone, amountKobo: 90_000 });
  await see(/₦900/);
  expect(connections()).toHaveLength(2);
});
