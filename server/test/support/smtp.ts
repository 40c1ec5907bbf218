import { once } from 'node:events';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { makeCertificate } from './certificate.ts';

export const SMTP_PASSWORD = 'p@ss: w/rd#1';

/** A real SMTP server on loopback, which wants STARTTLS and a login unless `options` say otherwise. */
export async function startSmtp(options = {}) {
  const [mails, logins] = [[], []];
  async function keep(stream, { envelope, secure, user }) {
    const { subject, text } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
    const to = envelope.rcptTo.map(({ address }) => address);
    mails.push({ from: envelope.mailFrom.address, to, subject, text: text.trim(), secure, user });
  }

  const certificate = await makeCertificate();
  const smtp = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      logins.push(username);
      done(password === SMTP_PASSWORD ? null : new Error('Wrong login'), { user: username });
    },
    onData: (stream, session, accept) => void keep(stream, session).then(accept),
    ...options,
  });
  // A client that distrusts the certificate hangs up.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const login = `faaji:${encodeURIComponent(SMTP_PASSWORD)}`;
  return {
    url: `${options.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${smtp.server.address().port}`,
    cert: certificate.cert,
    mails,
    logins,
    codeFor: (phone) => mails.findLast(({ to }) => `+${to[0]}`.startsWith(phone)).text.match(/\d{6}/)[0],
    close: () => new Promise((closed) => smtp.close(closed)),
  };
}
