import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '@couples/contract/days';
import { isWakingHour, streakReminders } from '@couples/contract/reminders';

import { lockAccounts, openAccount } from '../accounts/account';
import { mailboxOf } from '../accounts/mailbox';
import { log } from '../log';
import type { Resources } from '../resources';
import { findSubscribers, type Subscriber } from '../space/absences';
import { writeAlert, type Alert } from './alert-mail';
import { optOutId } from './opt-out';

const ROUND_MS = 3000;
/** Taps get a turn between pages. */
const PAGE_SIZE = 100;
const BETWEEN_MAILS_MS = HOUR_MS;
const RETRY_MS = 2 * MINUTE_MS;

/** A user's sockets can come into view thousands of times in one burst. */
const beingNoted = new Set<string>();

/** Lets the next mail follow. */
export async function noteAppOpened({ db }: Resources, userId: string): Promise<void> {
  if (beingNoted.has(userId)) return;
  beingNoted.add(userId);
  try {
    const [unopened] = await db.read.sql.rows('SELECT 1 FROM MailAlert WHERE userId = ? AND NOT opened', [userId]);
    if (unopened) await db.write(({ orm }) => orm.mailAlert.updateMany({ where: { userId }, data: { opened: true } }));
  } finally {
    beingNoted.delete(userId);
  }
}

function mayBeMailed({ user, ledger, lastMail }: Subscriber, now: number): boolean {
  if (!lastMail) return true;
  // An app that was open all along says no new hello.
  const tappedSince = ledger.member(user.id)?.arrivals.some((at) => at > lastMail.mailedAt) ?? false;
  return (lastMail.opened || tappedSince) && Math.abs(now - lastMail.mailedAt) >= BETWEEN_MAILS_MS;
}

/** The end of the couple's day, if it is time to remind them of it. */
function dayToRemindOf({ user, ledger, lastMail }: Subscriber, ownZone: string, now: number): number | undefined {
  const reminders = streakReminders(ledger.activity.streakFor(user.id, now), ledger.timeZone, ownZone);
  const due = reminders.find(({ at, dayEndsAt }) => at <= now && dayEndsAt !== lastMail?.remindedFor);
  return due && isWakingHour(now, ownZone) ? due.dayEndsAt : undefined;
}

/** Mails the people who asked, when something waits for them or their streak's day is ending. */
export class MailAlerts {
  private readonly stopping = new AbortController();
  private readonly running: Promise<void>;
  /** When to try again for those whose mail failed. */
  private readonly retryAt = new Map<string, number>();

  constructor(
    private readonly resources: Resources,
    private readonly appUrl: string,
  ) {
    this.running = resources.settings.mail ? this.run() : Promise.resolve();
  }

  stop(): Promise<void> {
    this.stopping.abort();
    return this.running;
  }

  /** Apart from the scheduler, whose jobs must not wait for a mail server. */
  private async run(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      await this.round().catch((error: unknown) => log.error({ error }, "Couldn't look for mail alerts to send"));
      await sleep(ROUND_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  private async round(): Promise<void> {
    const { sql } = this.resources.db.read;
    const users = await sql.rows<{ id: string }>('SELECT id FROM User WHERE mailAlerts = TRUE ORDER BY id', []);
    const userIds = users.map(({ id }) => id);
    while (userIds.length > 0) {
      await nextTurn();
      for (const subscriber of await findSubscribers(sql, userIds.splice(0, PAGE_SIZE), Date.now())) {
        if (this.stopping.signal.aborted) return;
        await this.consider(subscriber).catch((error: unknown) => log.error({ error }, 'A mail alert failed'));
      }
    }
  }

  private async consider(subscriber: Subscriber): Promise<void> {
    const { user, somethingWaits } = subscriber;
    const now = Date.now();
    if (!mayBeMailed(subscriber, now) || now < (this.retryAt.get(user.id) ?? 0)) return;
    this.retryAt.delete(user.id);
    const { email, timeZone } = openAccount(this.resources.keys, user).profile;
    const alert = { somethingWaits, dayEndsAt: dayToRemindOf(subscriber, timeZone, now) };
    if ((somethingWaits || alert.dayEndsAt) && (await this.claim(subscriber, alert)))
      await this.send(subscriber, email, alert);
  }

  /** Records the mail before it is sent, under the person's lock, so that only one server sends it. */
  private claim({ user: { id: userId }, lastMail }: Subscriber, { dayEndsAt }: Alert): Promise<boolean> {
    return this.resources.db.write(async (queries) => {
      await lockAccounts(queries, this.resources.keys, [userId]);
      const user = await queries.orm.user.findUnique({ where: { id: userId }, include: { mailAlert: true } });
      if (!user?.mailAlerts || !user.coupleId || user.mailAlert?.mailedAt !== lastMail?.mailedAt) return false;
      const mail = { mailedAt: Date.now(), opened: false, remindedFor: dayEndsAt };
      await queries.orm.mailAlert.upsert({ where: { userId }, create: { userId, ...mail }, update: mail });
      return true;
    });
  }

  private async send({ user: { id: userId }, lastMail }: Subscriber, email: string, alert: Alert): Promise<void> {
    const { db, keys, mailer } = this.resources;
    const links = { app: this.appUrl, optOut: `${this.appUrl}/mail/off/${optOutId(keys, userId)}` };
    try {
      await mailer.send({ to: mailboxOf(email), ...writeAlert(alert, links) });
    } catch (error) {
      const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
      log.error({ error, responseCode }, "Couldn't send a mail alert: check SMTP_URL");
      // A mail that timed out may have gone, and a refusal for good won't change soon.
      const worthRetrying = code !== 'ETIMEDOUT' && responseCode < 500;
      this.retryAt.set(userId, Date.now() + (worthRetrying ? RETRY_MS : BETWEEN_MAILS_MS));
      const data = { mailedAt: 0, remindedFor: null, ...lastMail, opened: true };
      await db.write(({ orm }) => orm.mailAlert.updateMany({ where: { userId }, data }));
    }
  }
}
