import { fireEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import * as seat from '../../src/features/movies/seats/seat';
import { enterPin, fill, makeShow, open, report, screen, see, server, tap, waitFor } from './support/app';
import { phone } from './support/phone';

const CONTACTS = [
  {
    id: '1',
    fullName: 'Ọlábísí Adé',
    phones: [
      { label: 'mobile', number: '0803 555 0111' },
      { label: 'work', number: '+234 (805) 555-0122' },
      { label: 'home', number: '07015550133' },
    ],
  },
  { id: '2', fullName: 'Landlord', phones: [] },
  { id: '3', fullName: 'Uncle in Leeds', phones: [{ number: '+44 7700 900123' }] },
];

/** Holds back the payment's confirmation until the returned function is called. */
function stallConfirmation() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.beforeRequest = async (request) => {
    if (request.endsWith('/confirm')) await released;
  };
  return release;
}

test('a seat is paid for once, and going back does not leave a payment under way', async () => {
  const user = await server.user({ balanceKobo: 500_000 });
  const app = await open(user, `/showtimes/${(await makeShow({ seatMap: ['ooo'] })).showtimeId}`);
  await tap('A1, row A, seat 1, free');
  await tap('Continue to checkout');
  await enterPin(user.pin);

  const release = stallConfirmation();
  await tap('Pay ₦2,000.00');
  await see('Paying ₦2,000.00');
  await (Platform.OS === 'android' ? report('hardwareBackPress') : tap('Back'));
  expect(app.getPathname()).toBe('/checkout');
  expect(phone.vibrations).toEqual([]);

  release();
  await see('Successful');
  await waitFor(() => expect(phone.vibrations).toEqual(['success']));
  expect(await user.balance()).toBe(300_000);

  await (Platform.OS === 'android' ? report('hardwareBackPress') : tap('Close'));
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('a payment that fails feels different', async () => {
  const user = await server.user({ balanceKobo: 500_000 });
  await open(user, '/fund');
  await fill('Amount', '1000');
  await tap('Continue to checkout');
  await enterPin(user.pin);
  // Both platforms share the gateway, so this is never switched back. No other test charges a card.
  await server.setGateway({ charge: 'fail' });
  await tap(/^Pay ₦/);
  await see('Failed');
  await waitFor(() => expect(phone.vibrations).toEqual(['error']));
});

test('tapping one of 600 seats redraws that seat alone', async () => {
  const user = await server.user();
  const { showtimeId } = await makeShow({ seatMap: Array(20).fill('o'.repeat(30)) });
  const draws = jest.spyOn(seat, 'SeatDrawing');
  const drawn = () => new Set(draws.mock.calls.flatMap(([{ name }]) => name ?? []));
  await open(user, `/showtimes/${showtimeId}`);
  await waitFor(() => expect(drawn().size).toBe(600));

  const chosen = await screen.findByLabelText('K15, row K, seat 15, free');
  draws.mockClear();
  fireEvent.press(chosen);
  await see(/\d\d:\d\d/);
  expect([...drawn()]).toEqual(['K15']);
});

test('money goes to the chosen one of a contact’s three numbers', async () => {
  const user = await server.user({ balanceKobo: 500_000 });
  phone.contacts = CONTACTS;
  await open(user, '/send');
  await see('Send money');
  expect(phone.permissions.contacts.timesAsked).toBe(0);

  await tap('Contacts');
  await see('No phone number');
  await see(/Only Nigerian numbers/);
  expect(screen.queryByRole('button', { name: /Landlord|Uncle in Leeds/ })).toBeNull();

  await tap(/Ọlábísí Adé/);
  await tap(/0805 555 0122/);
  await fill('Amount', '1500');
  await tap('Continue to checkout');
  await enterPin(user.pin);
  await tap('Pay ₦1,500.00');
  await see('Not claimed yet');
  expect(await user.balance()).toBe(350_000);
  expect((await server.textsTo('08055550122'))[0]).toContain('1,500');
});

test('refused contacts leave typing, and refused for good they lead to Settings', async () => {
  await open(await server.user(), '/send');
  phone.permissions.contacts.answer = 'refuse';
  await tap('Contacts');
  await see(/tap Contacts again/);
  expect(screen.queryByText('Open Settings')).toBeNull();

  phone.permissions.contacts.answer = 'never';
  await tap('Contacts');
  await tap('Open Settings');
  expect(jest.spyOn(Linking, 'openSettings')).toHaveBeenCalledTimes(1);
});
