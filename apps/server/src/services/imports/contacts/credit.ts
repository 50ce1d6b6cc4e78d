import { hostCreditInputSchema, type Contact } from '@direct-sales/contract';
import { countOf, formatMoney, type CreditUse } from '@direct-sales/domain';
import type { Books, Transaction } from '../../../db/books';
import { postEntry } from '../../credits/ledger';
import type { RawRow } from '../reading/table';
import type { Sheet } from '../sheet';
import { readSignedCents, readUnits, type NumberStyle } from '../values/numbers';
import { RowProblem } from '../values/text';
import { isFromPractice } from './changes';

const REASON = 'Brought in from an export';

function describe({ amountCents, halfPriceItems }: CreditUse): string {
  const items = halfPriceItems !== 0 && countOf(halfPriceItems, 'half-price item');
  return [amountCents !== 0 && `Host credit ${formatMoney(amountCents)}`, items].filter(Boolean).join(' · ');
}

/**
 * The host credit in our export opens the ledger of a contact who has none. It never changes one that she has, so an
 * old file brings back nothing that was spent.
 */
export class OpeningCredit {
  private readonly opened = new Map<Contact, CreditUse>();
  private readonly style: NumberStyle;

  private constructor(
    private readonly books: Books,
    private readonly sheet: Sheet,
    private readonly withLedger: Set<string>,
  ) {
    this.style = sheet.numberStyle(['credit']);
  }

  static async load(books: Books, sheet: Sheet): Promise<OpeningCredit> {
    const hosts = sheet.mapping.credit
      ? await books.select('creditEntries').select('contactId').distinct().execute()
      : [];
    return new OpeningCredit(books, sheet, new Set(hosts.map(({ contactId }) => contactId)));
  }

  read(row: RawRow, warnings: string[]): CreditUse | undefined {
    const { sheet, style } = this;
    const [[cents], [items]] = [sheet.cells(row, 'credit'), sheet.cells(row, 'halfPriceItems')];
    const amountCents = cents === undefined ? 0 : readSignedCents(cents, 'Host credit', style);
    const halfPriceItems = items === undefined ? 0 : readUnits(items, 'Half-price items', style);
    if (amountCents === 0 && halfPriceItems === 0) return undefined;
    const issue = hostCreditInputSchema.shape.halfPriceItems.safeParse(halfPriceItems).error?.issues[0];
    if (issue) throw new RowProblem(`Half-price items: ${issue.message}`);

    const checkCode = sheet.line(row, 'checkCode');
    if (!checkCode) warnings.push('Host credit is read only from a row with its check code, and is left out.');
    else if (isFromPractice(checkCode) && !this.books.account.practice)
      warnings.push('Host credit from a practice account is left out.');
    else return { amountCents, halfPriceItems };
    return undefined;
  }

  /** Says what she gets, if anything. */
  give(contact: Contact, credit: CreditUse | undefined, warnings: string[]): string[] {
    if (!credit || this.opened.has(contact)) return [];
    if (!this.withLedger.has(contact.id)) {
      this.opened.set(contact, credit);
      return [describe(credit)];
    }
    if (credit.amountCents !== contact.creditBalanceCents || credit.halfPriceItems !== contact.halfPriceItems)
      warnings.push('Her host credit stays as your books have it.');
    return [];
  }

  async post(tx: Transaction, contact: Contact): Promise<void> {
    const credit = this.opened.get(contact);
    if (credit) await postEntry(tx, { kind: 'manual', contactId: contact.id, reason: REASON, ...credit });
  }
}
