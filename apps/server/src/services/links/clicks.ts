import type { App } from '../../app';
import type { Transaction } from '../../db/books';
import { DAY } from '../../time';

/** Link previews and crawlers, by how they name themselves. Cubot makes phones. */
const ROBOTS =
  /(?<!cu)bot\b|crawler|spider|slurp|preview|facebookexternalhit|facebookcatalog|meta-external|^whatsapp|slack-img|embedly|iframely|googleimageproxy|google-pagerenderer|vkshare|mastodon|cardyb/i;

export function isRobot(userAgent: string): boolean {
  return ROBOTS.test(userAgent);
}

/** A click is unique if this visitor has had no unique click on the link in the last 24 hours. */
export async function countClick(tx: Transaction, linkId: string, visitor: string): Promise<void> {
  const visits = tx.select('linkVisits').select('at').where('linkId', '=', linkId).where('visitor', '=', visitor);
  const last = await visits.executeTakeFirst();
  const unique = !last || tx.now - last.at >= DAY;
  if (unique) await tx.upsert('linkVisits', ['linkId', 'visitor'], [{ linkId, visitor, at: tx.now }]);
  await tx
    .update('links')
    .set((eb) => ({ clicks: eb('clicks', '+', 1), uniqueClicks: eb('uniqueClicks', '+', Number(unique)) }))
    .where('id', '=', linkId)
    .execute();
}

export async function forgetOldVisits({ database }: App): Promise<void> {
  await database.writer
    .deleteFrom('linkVisits')
    .where('at', '<', Date.now() - DAY)
    .execute();
}
