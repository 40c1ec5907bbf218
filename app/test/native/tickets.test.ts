import { HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { signOut } from '../../src/core/session';
import {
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
import { phone, USUAL_BRIGHTNESS } from './support/phone';

describe('a ticket', () => {
  const screenBecomes = (brightness, wakeLocks) =>
    waitFor(() => expect([phone.brightness, phone.wakeLocks.size]).toEqual([brightness, wakeLocks]));
  const reminders = () => [...phone.scheduled.values()];

  test('keeps the screen bright and awake only while its code is in front', async () => {
    const { user, tickets } = await ticketHolder(await makeShow(), ['F7']);
    await open(user, `/tickets/${tickets[0].id}`);
    expect(await screen.findByLabelText('Ticket QR code')).toBeVisible();
    await screenBecomes(1, 1);
    await moveAppTo('background');
    await screenBecomes(USUAL_BRIGHTNESS, 0);
    await moveAppTo('active');
    await screenBecomes(1, 1);
    await tap('Transfer to a friend');
    await screenBecomes(USUAL_BRIGHTNESS, 0);
  });

  test('has one reminder for its show, which opens it and goes with the last ticket', async () => {
    const show = await makeShow({ startsInMs: 5 * HOUR_MS });
    const { user, tickets } = await ticketHolder(show, ['F7', 'F8']);
    const app = await open(user, '/tickets');
    await see('Get a reminder 2 hours before each show.');
    expect(phone.permissions.notifications.timesAsked).toBe(0);

    await tap('Turn on notifications');
    await waitFor(() => expect(reminders()).toHaveLength(1));
    const [request] = reminders();
    expect((Date.parse(show.startsAt) - request.trigger.date) / MINUTE_MS).toBeCloseTo(120, 0);
    await report('notificationTap', { notification: { request } });
    await waitFor(() => expect(app.getPathname()).toBe(`/tickets/${tickets[0].id}`));

    const to = { phone: (await server.user()).phone, pin: user.pin };
    await user.post(`/tickets/${tickets[0].id}/transfer`, to);
    await waitFor(() => expect(reminders()[0].content.data.link).toBe(`/tickets/${tickets[1].id}`));
    await user.post(`/tickets/${tickets[1].id}/transfer`, to);
    await waitFor(() => expect(reminders()).toEqual([]));
  });

  test.each([
    ['a refund', cancelShow],
    ['sign-out', signOut],
  ])('loses its reminder on %s', async (_name, end) => {
    const show = await makeShow({ startsInMs: 5 * HOUR_MS });
    await phone.permissions.notifications.request();
    await open((await ticketHolder(show, ['F7'])).user, '/notices');
    await waitFor(() => expect(reminders()).toHaveLength(1));
    await end(show);
    await waitFor(() => expect(reminders()).toEqual([]));
  });

  async function cancelShow({ storeId, showtimeId }) {
    const owner = await server.user({ ownerOf: storeId });
    await owner.post(`/stores/${storeId}/shows/${showtimeId}/cancel`, { reason: 'The projector broke.' });
    await server.advance(0);
  }
});

describe('the door', () => {
  const [QR_CODE, EAN_13] = [256, 32];
  const scans = () => phone.requests.filter((request) => request.endsWith('/scans'));

  async function openDoor() {
    const show = await makeShow({ startsInMs: 20 * MINUTE_MS });
    const { tickets } = await ticketHolder(show, ['F7']);
    await open(await server.user({ staffOf: show.storeId }), `/merchant/${show.storeId}/door`);
    return tickets[0];
  }

  /** A second's worth of frames. */
  async function holdUp(data) {
    for (let frame = 0; frame < 30; frame += 1) {
      await act(async () =>
        screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ type: 'qr', data }),
      );
    }
  }

  test('scans once for 30 reports a second, and gives three right verdicts in a row', async () => {
    const { qrCode } = await openDoor();
    await tap('Turn on the camera');
    await waitFor(() => expect(screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned).toBeDefined());

    await holdUp('a menu’s address');
    await see('Not a ticket');
    await holdUp(qrCode);
    await see('Let one guest in');
    await holdUp(qrCode);
    expect(scans()).toHaveLength(2);

    await tap(/^Scan next/);
    await holdUp(qrCode);
    await see('Already used');
    expect(scans()).toHaveLength(3);
    expect(phone.vibrations).toEqual(['error', 'success', 'error']);
  });

  test('reads a ticket from a photo with ML Kit, without the camera', async () => {
    const { qrCode } = await openDoor();
    await tap('Scan a photo');
    await see('No QR code in that photo');

    phone.codesInPhoto = [
      { format: EAN_13, value: '6150000000019' },
      { format: QR_CODE, value: qrCode },
    ];
    await tap('Scan a photo');
    await see('Let one guest in');
    expect(phone.permissions.camera.timesAsked).toBe(0);
  });

  test('asks again for a refused camera, then leads to Settings and notices the return', async () => {
    await openDoor();
    const { camera } = phone.permissions;
    camera.answer = 'refuse';
    await tap('Turn on the camera');
    await see(/Scanning needs the camera/);
    camera.answer = 'never';
    await tap('Allow the camera');
    await tap('Open Settings');
    expect(jest.spyOn(Linking, 'openSettings')).toHaveBeenCalledTimes(1);

    await moveAppTo('background');
    camera.current = { status: 'granted', granted: true, canAskAgain: true };
    await moveAppTo('active');
    expect(await screen.findByLabelText('Camera view')).toBeVisible();
  });
});
