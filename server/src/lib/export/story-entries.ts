import { dayOf, monthOf, type Day, type Month } from '@couples/contract/days';
import type { EventType, Memory, Milestone, TapKind, TimelineEvent } from '@couples/contract/records';
import { TAPS_IN_A_RUN } from '@couples/contract/story';
import { wallClock } from '@couples/contract/zones';
import escapeHtml from 'escape-html';

export type Story = {
  you: { id: string; name: string };
  /** Without an id once they have deleted their account. */
  partner: { id: string | null; name: string };
  pairedAt: string;
  downloadedAt: string;
  timeZone: string;
  counts: Record<EventType, number>;
  /** Where each photo is in the zip, by its id. */
  photoFiles: Map<string, string>;
};

type Side = 'you' | 'partner';

const TAPS: Record<TapKind, string> = {
  thinking: '💗 Thinking of you',
  hug: '🤗 Hug',
  miss: '💕 Miss you',
  goodnight: '🌙 Goodnight',
};

const inEnglish = (style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en', { ...style, timeZone: 'UTC' });

const FORMATS = {
  time: inEnglish({ timeStyle: 'short' }),
  date: inEnglish({ dateStyle: 'long' }),
  weekdayDate: inEnglish({ dateStyle: 'full' }),
  month: inEnglish({ year: 'numeric', month: 'long' }),
  shortMonth: inEnglish({ month: 'short' }),
};

export function dayInWords(day: Day | Month, style: keyof typeof FORMATS): string {
  return FORMATS[style].format(new Date(day));
}

/** Whatever a person typed goes through here: as text, and without turning the words around it. */
export function typed(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

function milestoneInWords({ kind, value }: Milestone): string {
  if (kind === 'streak') return `${value}-day streak`;
  return value === 1 ? `One ${kind} together` : `${value} ${kind}s together`;
}

function renderPhoto({ photoFiles }: Story, { photoId, title }: Memory): string {
  if (!photoId) return '';
  const file = photoFiles.get(photoId);
  if (!file) return `<p class="missing">This photo couldn't be read, and isn't in this download.</p>`;
  return `<a href="${file}"><img src="${file}" loading="lazy" alt="Photo: ${escapeHtml(title)}"></a>`;
}

function renderEntry(story: Story, side: Side, event: TimelineEvent): string {
  const author = typed(story[side].name);
  const byline = `<small>${author} · ${FORMATS.time.format(wallClock(Date.parse(event.at), story.timeZone))}</small>`;
  switch (event.type) {
    case 'tap':
      return `<p class="tap ${side}"><b>${TAPS[event.tap.kind]}</b> ${byline}</p>\n`;
    case 'message':
      return `<p class="message ${side}">${typed(event.message.text)} ${byline}</p>\n`;
    case 'status':
      return `<p class="status ${side}">${typed(`${event.status.emoji} ${event.status.message}`)} ${byline}</p>\n`;
    case 'milestone':
      return `<p class="milestone">🏆 ${milestoneInWords(event.milestone)}</p>\n`;
    case 'memory': {
      const { title, note } = event.memory;
      const words = `<h4>${typed(title)}</h4>${note && `<p>${typed(note)}</p>`}<small>${author}</small>`;
      return `<article class="${side}">${renderPhoto(story, event.memory)}<div>${words}</div></article>\n`;
    }
  }
}

/** Turns entries, oldest first, into HTML under their months and days. Taps are held until their run ends. */
export class EntryRenderer {
  private day = '';
  private run = { html: '', you: 0, partner: 0 };

  constructor(private readonly story: Story) {}

  add(event: TimelineEvent): string {
    const heading = this.turnTo(dayOf(Date.parse(event.at), this.story.timeZone));
    const side = event.actorId === this.story.you.id ? 'you' : 'partner';
    const entry = renderEntry(this.story, side, event);
    if (event.type !== 'tap') return heading + this.endRun() + entry;
    this.run.html += entry;
    this.run[side] += 1;
    return heading;
  }

  endDay(): string {
    return this.day && `${this.endRun()}</section>\n`;
  }

  private turnTo(day: Day): string {
    if (day === this.day) return '';
    const month = monthOf(day);
    const monthHeading = month === monthOf(this.day) ? '' : `<h2 id="${month}">${dayInWords(month, 'month')}</h2>`;
    const html = `${this.endDay()}${monthHeading}<section><h3>${dayInWords(day, 'weekdayDate')}</h3>\n`;
    this.day = day;
    return html;
  }

  private endRun(): string {
    const { run, story } = this;
    this.run = { html: '', you: 0, partner: 0 };
    if (run.you + run.partner < TAPS_IN_A_RUN) return run.html;
    const shares = (['you', 'partner'] as const)
      .filter((side) => run[side] > 0)
      .map((side) => `${typed(story[side].name)} ${run[side]}`);
    const summary = `<b>💗 ${run.you + run.partner} taps</b> <small>${shares.join(' · ')}</small>`;
    return `<details><summary>${summary}</summary>\n${run.html}</details>\n`;
  }
}
