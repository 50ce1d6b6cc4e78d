import type { Loan, LoanInput, Settlement } from '@direct-sales/contract';
import { assertLoanStep, Conflict, describeLoanStep, groupBy, loanFlow, loanMoneyCents } from '@direct-sales/domain';
import { moveOnLoan, returnedValue, searchText, stillOut, sumOf } from '@direct-sales/domain';
import type { Component, LoanStep } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { LoanRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findProducts } from '../catalog/product-rows';
import { changeShelves } from '../stock/shelves';
import { byProduct } from '../stock/stock-rows';
import { loadLoan, stepsOf, type StoredStep } from './loan-rows';

type Draft = Omit<LoanRow, 'accountId' | 'steps' | 'closedAt' | 'moneyCents'> & { steps: StoredStep[] };

/** A loan, with the number of its steps when she saw it. */
interface Seen {
  id: string;
  steps?: number;
}

async function loadDraft(tx: Transaction, seen: Seen): Promise<Draft> {
  const row = found((await tx.find('loans', 'id', [seen.id]))[0], 'loan');
  const steps = stepsOf(row);
  if (seen.steps !== undefined && seen.steps !== steps.length)
    throw new Conflict('staleLoan', 'This loan was changed somewhere else, so this was not saved. Look at it again.');
  return { ...row, steps };
}

async function store(tx: Transaction, loan: Draft): Promise<Loan> {
  const closedAt = stillOut(loan).length > 0 ? null : tx.now;
  await tx.upsert(
    'loans',
    ['id'],
    [{ ...loan, closedAt, moneyCents: loanMoneyCents(loan), steps: JSON.stringify(loan.steps) }],
  );
  return loadLoan(tx, loan.id);
}

/** Moves a step's goods. Those that go back carry the cost that they came with. */
async function withStep(
  tx: Transaction,
  loan: Draft,
  kind: LoanStep['kind'],
  goods: Component[],
  moneyCents = 0,
): Promise<Draft> {
  const wanted = groupBy(goods, ({ productId }) => productId);
  const products = await findProducts(tx, wanted.keys());
  const lines = [...wanted].map(([productId, own]) => ({
    productId,
    name: found(products.get(productId), 'product').name,
    qty: sumOf(own, ({ qty }) => qty),
  }));
  const step = { kind, at: iso(tx.now), lines, moneyCents };
  assertLoanStep(loan, step);

  const past = groupBy(
    kind === 'returned' ? await tx.find('stockMoves', 'loanId', [loan.id]) : [],
    (move) => move.productId,
  );
  const note = describeLoanStep(loan.direction, kind, loan.consultant);
  const { moves } = await changeShelves(
    tx,
    wanted.keys(),
    ({ of }) => {
      for (const { productId, qty } of lines) {
        const own = past.get(productId);
        const moved = own && {
          delta: sumOf(own, (move) => move.delta),
          valueCents: sumOf(own, (move) => move.valueCents),
        };
        const valueCents = moved && returnedValue(moved, qty);
        moveOnLoan(of(productId), { loanId: loan.id, delta: loanFlow(loan, kind) * qty, valueCents, note });
      }
    },
    { products },
  );
  const moveIds = moves.filter(({ loanId }) => loanId !== null).map(({ id }) => id);
  return { ...loan, steps: [...loan.steps, { ...step, moveIds }] };
}

export async function createLoan(tx: Transaction, input: LoanInput): Promise<Loan> {
  const { consultant, direction, note = null, lines, settlement } = input;
  const blank = { id: newId(), consultant, search: searchText(consultant), direction, note, createdAt: tx.now };
  const loan = await withStep(tx, { ...blank, isTrade: Number(Boolean(settlement)), steps: [] }, 'handedOver', lines);
  return store(tx, settlement ? await withStep(tx, loan, 'settled', settlement.lines, settlement.moneyCents) : loan);
}

export async function returnLoan(tx: Transaction, seen: Seen, lines: Component[]): Promise<Loan> {
  return store(tx, await withStep(tx, await loadDraft(tx, seen), 'returned', lines));
}

export async function settleLoan(tx: Transaction, seen: Seen, { lines, moneyCents }: Settlement): Promise<Loan> {
  return store(tx, await withStep(tx, await loadDraft(tx, seen), 'settled', lines, moneyCents));
}

export async function undoLoanStep(tx: Transaction, seen: Seen): Promise<Loan> {
  const loan = await loadDraft(tx, seen);
  const undone = loan.steps.splice(loan.isTrade ? 0 : -1).reverse();
  if (undone.length === 0) throw new Conflict('nothingToUndo', 'This loan is already undone.');
  const all = new Map((await tx.find('stockMoves', 'loanId', [loan.id])).map((move) => [move.id, move]));
  for (const { moveIds } of undone) {
    const moves = moveIds.flatMap((moveId) => all.get(moveId) ?? []);
    await changeShelves(tx, byProduct(moves).keys(), ({ of }) => {
      for (const { productId, delta, valueCents, note } of moves) {
        moveOnLoan(of(productId), {
          loanId: loan.id,
          delta: -delta,
          valueCents: 0 - valueCents,
          note: `Undone: ${note}`,
        });
      }
    });
  }
  return store(tx, loan);
}
