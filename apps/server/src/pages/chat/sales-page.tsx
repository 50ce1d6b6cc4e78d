import { chatRequestSchema, idField } from '@direct-sales/contract';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import { readPublicFile } from '../../public-files';
import { chatPagePath, findOwnChat, requestChat } from '../../services/chat/entry';
import { loadSalesPage, openBooksBySlug, salesPagePath } from '../../services/chat/sales-page';
import { listOpenParties } from '../../services/parties/public';
import { DAY } from '../../time';
import { BLANK_FORM } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PublicPage, type Visit } from '../page';
import { ChatEntry } from './ChatEntry';
import { Showcase } from './Showcase';

/** Leads a browser back to its conversation, to read an answer that came after the visitor left. */
const CHAT_COOKIE = 'chat';
const CHAT_COOKIE_MS = 90 * DAY;

const script = readPublicFile('welcome.js');

const openShop = (visit: Visit): Promise<Books> => openBooksBySlug(visit.app, visit.param('slug'), visit.origin);

const secretOf = ({ ctx }: Visit): string | undefined => idField.safeParse(ctx.cookies.get(CHAT_COOKIE)).data;

async function show(visit: Visit, books: Books, form = BLANK_FORM, problem?: string): Promise<JSX.Element> {
  const page = await loadSalesPage(books);
  const parties = page.showParties ? await listOpenParties(books) : [];
  const own = await findOwnChat(books, secretOf(visit));
  return (
    <Layout title={`Shop with ${books.account.settings.displayName}`} account={books.account}>
      {page.videoUrl && (
        <video src={page.videoUrl} aria-label="Welcome video" width={576} preload="metadata" controls playsinline />
      )}
      <ChatEntry {...{ books, form, problem, own }} open={!page.videoUrl} />
      <Showcase {...{ books, page, parties }} />
      {page.videoUrl && <script type="module" dangerouslySetInnerHTML={{ __html: script }} />}
    </Layout>
  );
}

export const salesPage: PublicPage = {
  path: salesPagePath(':slug'),
  script,
  get: async (visit) => show(visit, await openShop(visit)),
  async post(visit) {
    const books = await openShop(visit);
    return tryForm(
      visit,
      async () => {
        const request = chatRequestSchema.parse(visit.form);
        const secret = await books.transact((tx) => requestChat(tx, request, secretOf(visit)));
        const path = salesPagePath(books.account.slug);
        visit.ctx.cookies.set(CHAT_COOKIE, secret, { path, maxAge: CHAT_COOKIE_MS, sameSite: 'lax' });
        return { redirect: chatPagePath(secret) };
      },
      (form, problem) => show(visit, books, form, problem),
    );
  },
};
