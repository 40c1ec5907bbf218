import { formatPhone } from '@faaji/contract/phone';
import { DAY_MS, formatDateTime, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import { UNKNOWN_ACCOUNT } from './gateway/billers.ts';
import { type FakeGateway, switchSettings } from './gateway/fake.ts';
import { closingFrom, fakeResult } from './gateway/lottery.ts';
import { htmlPage } from './html.ts';
import { DEV_PIN } from './users.ts';

const BEHAVIOURS = {
  succeed: 'Succeed',
  fail: 'Fail',
  delay: 'Stall, then succeed',
  lose_reply: 'Act, but lose the reply',
  arrive_late: 'Drop the call, then act late',
};

const JUMPS = {
  '1 minute': MINUTE_MS,
  '10 minutes': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '14 days': 14 * DAY_MS,
};

const SCRIPT = `
  const send = (method, path, body) =>
    fetch(path, { method, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });

  gateway.onchange = ({ target: { name, value, type } }) =>
    send('PUT', '/dev/gateway', { [name]: type === 'number' ? Number(value) : value });

  clock.onclick = ({ target: { value } }) =>
    value && send('POST', '/dev/clock', { advanceMs: Number(value) }).then(() => location.reload());

  async function showMessages() {
    const { items } = await (await fetch('/dev/messages')).json();
    const lines = items.slice(0, 10).map(({ phone, text }) => phone + ': ' + text);
    if (lines.length === 0 || lines.join('') === messages.textContent) return;
    messages.replaceChildren(...lines.map((textContent) => Object.assign(document.createElement('li'), { textContent })));
  }
  showMessages();
  setInterval(showMessages, 1000);`;

export function renderPanel(switches: FakeGateway['switches'], now: Date): string {
  const choice = (call: 'charge' | 'vend' | 'lookUp') =>
    `<select name="${call}">${switchSettings.shape[call].options
      .map(
        (how) =>
          `<option value="${how}" ${how === switches[call] ? 'selected' : ''}>${BEHAVIOURS[how]}</option>`,
      )
      .join('')}</select>`;
  const accounts = Object.values(DEMO_ACCOUNTS).map(
    ({ phone, displayName, about }) =>
      `<li><b>${formatPhone(phone)}</b> ${displayName} <small>${about}</small></li>`,
  );
  const jumps = Object.entries(JUMPS).map(([label, ms]) => `<button value="${ms}">+ ${label}</button>`);

  return htmlPage(
    'Dev panel',
    `<p><a href="/" target="_blank">Open the app</a></p>
    <section><h2>Demo accounts</h2><ul>${accounts.join('')}</ul>
      <small>Each has the PIN ${DEV_PIN}. Any other Nigerian mobile number opens a new account.</small></section>
    <section><h2>Messages</h2><ul id="messages"><li><small>Sign-in codes appear here.</small></li></ul></section>
    <section id="gateway"><h2>Gateway</h2>
      <label>Card charges ${choice('charge')}</label>
      <label>Vends ${choice('vend')}</label>
      <label>Meter and account look-ups ${choice('lookUp')}</label>
      <p><small>Billers know every number but ${UNKNOWN_ACCOUNT}. “Fail” makes them unreachable.</small></p>
      <label>Delay in milliseconds <input name="delayMs" type="number" min="0" value="${switches.delayMs}"></label></section>
    <section><h2>Lottery</h2><p>The next draw’s numbers will be ${fakeResult(closingFrom(now)).join(', ')}.</p></section>
    <section><h2>Clock</h2><p>It is ${formatDateTime(now)} in Lagos.</p><div class="row" id="clock">${jumps.join('')}</div></section>
    <script>${SCRIPT}</script>`,
  );
}
