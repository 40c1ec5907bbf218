import { expect, onTestFinished, test, vi } from 'vitest';
import { isLoopback } from '../src/platform/loopback.ts';
import { smtpSms } from '../src/production/smtp.ts';
import { startSmtp } from './support/smtp.ts';

vi.mock('../src/platform/loopback.ts', { spy: true });

const TEMPLATES = {
  from: 'texts@faaji.example',
  to: '{local}@sms.example',
  subject: 'To {phone}',
  body: '{text}##',
};

async function mailServer(options?) {
  const smtp = await startSmtp(options);
  onTestFinished(smtp.close);
  return { ...smtp, trustedUrl: `${smtp.url}?tls.ca=${encodeURIComponent(smtp.cert)}` };
}

const send = (url, text = '123456 is your code') => smtpSms(url, TEMPLATES).send('+2348031234567', text);

test.each([
  ['STARTTLS', false],
  ['TLS from the start', true],
])('a text goes out over %s with a login, as the templates say', async (_name, secure) => {
  const smtp = await mailServer({ secure });
  const text = `{phone} $& sent you N5,000.00. ${'Sign in to claim it. '.repeat(5)}`;
  await send(smtp.trustedUrl, text);
  expect(smtp.mails).toEqual([
    {
      from: 'texts@faaji.example',
      to: ['08031234567@sms.example'],
      subject: 'To +2348031234567',
      text: `${text}##`,
      secure: true,
      user: 'faaji',
    },
  ]);
});

test('a server with no TLS gets a login and a text only if it is on this machine', async () => {
  const smtp = await mailServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  vi.mocked(isLoopback).mockReturnValueOnce(false);
  await expect(send(smtp.url)).rejects.toThrow('STARTTLS');
  expect([smtp.logins, smtp.mails]).toEqual([[], []]);

  await send(smtp.url);
  expect(smtp.mails).toMatchObject([{ secure: false }]);
});

test('a server whose certificate is not trusted gets no login', async () => {
  const smtp = await mailServer();
  await expect(send(smtp.url)).rejects.toThrow('certificate');
  expect(smtp.logins).toEqual([]);
});

test('a refusal is reported by its number, without the recipient that it names', async () => {
  const smtp = await mailServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address}`)),
  });
  await expect(send(smtp.trustedUrl)).rejects.toStrictEqual(
    new Error('The SMTP server answered 550 to RCPT TO (EENVELOPE)'),
  );
  await expect(send(smtp.trustedUrl.replace('faaji:', 'faaji:wrong'))).rejects.toThrow('535');
});

test.each(['onConnect', 'onRcptTo', 'onData'])('a server that hangs in %s is given up on', async (stage) => {
  const deadline = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  const onClose = vi.fn();
  const smtp = await mailServer({ [stage]: () => deadline.abort(), onClose });
  await expect(send(smtp.trustedUrl)).rejects.toThrow('SMTP failed');
  await expect.poll(() => onClose).toHaveBeenCalled();
});
