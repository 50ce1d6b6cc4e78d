import { idField } from '@direct-sales/contract';
import { newSecret } from '../../ids';
import { DAY } from '../../time';
import type { Visit } from '../page';

const VISITOR_COOKIE = 'linkVisitor';

/** Tells one browser from another for a day. Call it once for a visit. */
export function visitorOf({ ctx }: Visit): string {
  const visitor = idField.safeParse(ctx.cookies.get(VISITOR_COOKIE)).data ?? newSecret();
  ctx.cookies.set(VISITOR_COOKIE, visitor, { maxAge: DAY, sameSite: 'lax' });
  return visitor;
}
