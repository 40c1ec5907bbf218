import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@faaji/contract/time';
import { DATABASE_MARK, runInProduction, systemClock } from './production/entry.ts';
import { readEnvironment } from './production/environment.ts';
import { metricsAt, timed } from './production/metrics.ts';
import { smtpSms } from './production/smtp.ts';
import type { Settings } from './settings.ts';
import { type Server, start } from './start.ts';

await runInProduction(async () => {
  const env = await readEnvironment(process.env);
  const settings: Settings = {
    host: env.HOST,
    port: env.PORT,
    databaseUrl: env.DATABASE_URL,
    databaseMark: DATABASE_MARK,
    poolSize: env.DATABASE_POOL_SIZE,
    tokenSecret: env.TOKEN_SECRET,
    pinPepper: env.PIN_PEPPER,
    oldPinPeppers: env.OLD_PIN_PEPPERS,
    trustedProxies: env.TRUSTED_PROXIES,
    httpsOnly: true,
    publicUrl: env.PUBLIC_URL,
    support: env.SUPPORT_CONTACT,
    logLevel: env.LOG_LEVEL,
    webDirectory: env.WEB_DIR,
  };
  const ports = {
    gateway: timed(env.GATEWAY_MODULE),
    sms: smtpSms(env.SMTP_URL, {
      from: env.SMS_FROM,
      to: env.SMS_TO,
      subject: env.SMS_SUBJECT,
      body: env.SMS_BODY,
    }),
    clock: systemClock,
    files: env.MEDIA_DIR,
  };

  const metrics = env.METRICS_PORT ? metricsAt(env.METRICS_HOST, env.METRICS_PORT) : undefined;
  const server = await start(settings, ports, metrics);
  await runUntilSignalled(server, env.DRAIN_SECONDS * SECOND_MS);
});

async function runUntilSignalled({ ctx: { log }, drain, stop }: Server, drainMs: number): Promise<void> {
  // Node's own report would print every field of the error.
  process.on('uncaughtException', (error) => {
    log.fatal(error, 'Crashed');
    process.exit(1);
  });

  const signal = await new Promise((heard) => process.on('SIGTERM', heard).on('SIGINT', heard));
  log.info({ signal }, 'Stopping');
  drain();
  // A load balancer needs time to notice. Someone who pressed Ctrl-C does not.
  if (signal === 'SIGTERM') await sleep(drainMs);
  await stop();
  log.info('Stopped');
}
