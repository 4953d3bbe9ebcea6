import { dayOf, monthOf, type Month } from '@couples/contract/days';
import type { TimelineEvent } from '@couples/contract/records';

import { inStep } from '../limits/pace';
import { log } from '../log';
import { readPhotoFile } from '../photos/photo-files';
import type { Resources } from '../resources';
import type { Space } from '../space/access';
import { loadMe } from '../space/overview';
import { toIso } from '../values';
import type { Story } from './story-entries';
import { pageName, renderPage } from './story-page';
import { STRETCH_ENTRIES, readStretches, rereadStretch, type Stretch } from './stretches';
import type { ZipWriter } from './zip-writer';

const JSON_FORMAT = 1;
/** A longer story goes on over further pages, so that each opens quickly on a phone. */
const STRETCHES_A_PAGE = 10_000 / STRETCH_ENTRIES;

type DatedStretch = Stretch & { months: Month[] };

async function beginStory(resources: Resources, { viewer, coupleId, memberIds, pairedAt }: Space): Promise<Story> {
  const { user, couple, pastCouples } = await loadMe(resources, viewer.id);
  const partnerName =
    couple?.id === coupleId ? couple.partner.displayName : pastCouples.find(({ id }) => id === coupleId)?.partnerName;
  return {
    you: { id: user.id, name: user.displayName ?? 'You' },
    partner: { id: memberIds.find((id) => id !== user.id) ?? null, name: partnerName ?? 'Former partner' },
    pairedAt: toIso(pairedAt),
    downloadedAt: toIso(Date.now()),
    timeZone: user.timeZone,
    counts: { tap: 0, message: 0, status: 0, memory: 0, milestone: 0 },
    photoFiles: new Map(),
  };
}

/** Counts the entry, and gives it as the JSON has it: a memory also names its photo's file. */
function enter(story: Story, event: TimelineEvent): object {
  story.counts[event.type] += 1;
  if (event.type !== 'memory' || !event.memory.photoId) return event;
  const photoFile = `photos/${event.memory.date}-${event.memory.photoId}.jpg`;
  story.photoFiles.set(event.memory.photoId, photoFile);
  return { ...event, photoFile };
}

/** Notes each stretch on the way, so that the pages can go through them backwards. */
async function* renderJson(space: Space, story: Story, stretches: DatedStretch[]): AsyncGenerator<string> {
  const { you, partner, pairedAt, downloadedAt, timeZone } = story;
  const about = JSON.stringify({ you, partner, pairedAt, downloadedAt, timeZone });
  yield `{"format":${JSON_FORMAT},\n"about":${about},\n"events":[`;
  for await (const { stretch, events } of readStretches(space)) {
    const lines = events.map((event) => JSON.stringify(enter(story, event)));
    yield `${stretches.length > 0 ? ',' : ''}\n${lines.join(',\n')}`;
    const months = new Set(events.map(({ at }) => monthOf(dayOf(Date.parse(at), timeZone))));
    stretches.push({ ...stretch, months: [...months].reverse() });
  }
  yield '\n]}\n';
}

async function addPhotos(resources: Resources, { key }: Space, { photoFiles }: Story, zip: ZipWriter): Promise<void> {
  for (const [id, name] of photoFiles) {
    const jpeg = await inStep(() => readPhotoFile(resources, key, id, 'full')).catch((error: unknown) =>
      log.warn({ error }, "A photo couldn't be read, and was left out of a download"),
    );
    if (jpeg) await zip.addPhoto(name, jpeg);
    else photoFiles.delete(id);
  }
}

async function* reread(space: Space, stretches: Stretch[]): AsyncGenerator<TimelineEvent[]> {
  for (const stretch of stretches) yield await rereadStretch(space, stretch);
}

async function addPages(space: Space, story: Story, oldestFirst: DatedStretch[], zip: ZipWriter): Promise<void> {
  const pageCount = Math.max(1, Math.ceil(oldestFirst.length / STRETCHES_A_PAGE));
  const pageOfMonth = new Map<Month, number>();
  for (const [index, { months }] of oldestFirst.entries())
    for (const month of months)
      if (!pageOfMonth.has(month)) pageOfMonth.set(month, Math.floor(index / STRETCHES_A_PAGE));

  for (let page = 0; page < pageCount; page += 1) {
    const entries = reread(space, oldestFirst.slice(page * STRETCHES_A_PAGE, (page + 1) * STRETCHES_A_PAGE));
    await zip.addText(pageName(page), renderPage(story, { page, pageCount, pageOfMonth }, entries));
  }
}

/** The pages come last, since they tell how much there is and which photos are missing. */
export async function addStory(resources: Resources, space: Space, zip: ZipWriter): Promise<void> {
  const story = await beginStory(resources, space);
  const stretches: DatedStretch[] = [];
  await zip.addText('story.json', renderJson(space, story, stretches));
  await addPhotos(resources, space, story, zip);
  await addPages(space, story, stretches.reverse(), zip);
}
