import type { Writable } from 'node:stream';

import { dayOf } from '@couples/contract/days';
import type { RouteReply } from '@couples/contract/routes';
import { storyFileName } from '@couples/contract/story';

import type { Caller } from '../accounts/sessions';
import { log } from '../log';
import { Refusal, signedOut } from '../refusal';
import type { Resources } from '../resources';
import { readSpace, type Space } from '../space/access';
import { estimateEntries } from '../space/size';
import { addStory } from './story';
import { ZipWriter } from './zip-writer';

export type Download = Caller & { coupleId?: string };

const LINK_LIFETIME_MS = 60_000;
const LINK_RECORD = 'download-link';
const CHECK_EVERY_MS = 1000;
/** Long enough to answer a browser that asks where to save. */
const STALL_MS = 120_000;
/** For the estimate: a photo's stored size includes its thumbnail, which stays behind. */
const FULL_SIZE_SHARE = 0.85;
const ZIPPED_ENTRY_BYTES = 75;
const EMPTY_STORY_BYTES = 2000;

/** The accounts with a download under way on this server. */
const downloading = new Set<string>();

async function admit(resources: Resources, { userId, sessionId, coupleId }: Download): Promise<Space> {
  if ((await resources.db.read.orm.session.count({ where: { id: sessionId } })) === 0) throw signedOut();
  return readSpace(resources, userId, coupleId);
}

function requireNoDownload(userId: string): void {
  if (downloading.has(userId))
    throw new Refusal('rate_limited', 'Your story is already being downloaded. Let that finish, or cancel it.');
}

/** The link holds all that it needs, sealed, so any server can answer it. */
export async function createLink(resources: Resources, download: Download): Promise<RouteReply<'POST /export/link'>> {
  requireNoDownload(download.userId);
  const space = await readSpace(resources, download.userId, download.coupleId);
  const { _sum: photos } = await space.records.photo.aggregate({ _sum: { bytes: true } });
  const entries = await estimateEntries(space);
  const link = { ...download, coupleId: space.coupleId, expiresAt: Date.now() + LINK_LIFETIME_MS };
  const id = Buffer.from(resources.keys.transit.seal(link, LINK_RECORD), 'base64').toString('base64url');
  const bytes = EMPTY_STORY_BYTES + entries * ZIPPED_ENTRY_BYTES + (photos.bytes ?? 0) * FULL_SIZE_SHARE;
  return { path: `/downloads/${id}`, bytes: Math.round(bytes) };
}

export function openLink({ keys }: Resources, id: string): Download {
  try {
    const link = keys.transit.open<Download & { expiresAt: number }>(id, LINK_RECORD);
    if (link.expiresAt > Date.now()) return link;
  } catch {
    // One that was never ours gets the same answer.
  }
  throw new Refusal('not_found', 'This link has expired. Start the download again in the app.');
}

/** Ends a download whose reader has stalled, or has lost their session or their access. */
function watch(resources: Resources, download: Download, zip: ZipWriter): NodeJS.Timeout {
  let progress = { bytes: 0, at: Date.now() };
  return setInterval(() => {
    if (zip.bytesWritten > progress.bytes) progress = { bytes: zip.bytesWritten, at: Date.now() };
    if (Date.now() - progress.at > STALL_MS) zip.fail(new Refusal('unavailable', 'The download stalled'));
    admit(resources, download).catch((error: Error) => zip.fail(error));
  }, CHECK_EVERY_MS);
}

/** Refuses before it calls `begin`. From then on, a failure can only cut the download short. */
export async function sendStory(
  resources: Resources,
  download: Download,
  begin: (fileName: string) => Writable,
): Promise<void> {
  const space = await admit(resources, download);
  requireNoDownload(download.userId);
  const output = begin(storyFileName(dayOf(Date.now(), space.viewer.profile.timeZone)));
  if (output.writableEnded || output.destroyed) return;
  const zip = new ZipWriter();
  const watching = watch(resources, { ...download, coupleId: space.coupleId }, zip);
  downloading.add(download.userId);
  try {
    await zip.writeTo(output, () => addStory(resources, space, zip));
  } catch (error) {
    log.warn({ error }, 'A download was cut short');
  } finally {
    clearInterval(watching);
    downloading.delete(download.userId);
  }
}
