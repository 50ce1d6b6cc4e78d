import { SOCIAL_LABELS, type SalesPage } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import { productPageUrl } from '../../services/links/product-page';
import { describeStart, type OpenParty } from '../../services/parties/public';

interface Props {
  books: Books;
  page: SalesPage;
  parties: OpenParty[];
}

/** What she chose to show on her sales page: products, parties and social links. */
export function Showcase({ books, page: { featuredProducts, socialLinks }, parties }: Props): JSX.Element {
  return (
    <>
      {featuredProducts.length > 0 && <h2>Featured products</h2>}
      {featuredProducts.map(({ id, name, priceCents, imageUrl }) => (
        <div class="card product">
          {imageUrl?.startsWith('/') && <img src={imageUrl} alt="" width={56} height={56} loading="lazy" />}
          <p>
            <strong>{name}</strong>
            <br />
            {formatMoney(priceCents)}
          </p>
          <a class="button" href={productPageUrl(books, id)} aria-label={`Buy ${name}`}>
            Buy
          </a>
        </div>
      ))}
      {parties.length > 0 && <h2>Parties</h2>}
      {parties.map(({ title, type, status, startsAt, rsvpUrl }) => (
        <div class="card product">
          <p>
            <strong>{title}</strong>
            <br />
            {type === 'virtual' ? 'Online' : 'In person'} ·{' '}
            {status === 'active' ? 'On now' : describeStart(books, Date.parse(startsAt))}
          </p>
          <a class="button" href={rsvpUrl} aria-label={`Join ${title}`}>
            Join
          </a>
        </div>
      ))}
      {socialLinks.length > 0 && <h2>Follow me</h2>}
      {socialLinks.map(({ kind, url }) => (
        <a class="button outlined" href={url} target="_blank" rel="noopener nofollow ugc">
          {SOCIAL_LABELS[kind]}
        </a>
      ))}
    </>
  );
}
