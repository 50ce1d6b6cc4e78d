import { ApiError } from '@direct-sales/api-client';

type Fields = Record<string, unknown>;

/** Sends, through `send`, only those fields of a PATCH's body that she changed, with what each of them `was`. */
export type SendChanges = <Body extends object, Answer>(
  body: Body,
  send: (changes: Partial<Body> & { was: Fields }) => Promise<Answer>,
) => Promise<Answer>;

/** An empty field is the same whether it holds '', null or nothing. */
const inJson = (value: unknown): string => JSON.stringify(value === '' ? null : (value ?? null), inKeyOrder);

function inKeyOrder(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => a.localeCompare(b)));
}

/** What another device has put in the fields that a save was refused over, if that is why it failed. */
export function changedElsewhere(error: unknown): Fields | undefined {
  return error instanceof ApiError && error.code === 'changedElsewhere' ? (error.details as Fields) : undefined;
}

/** The record that a form's values are compared with: as she last saw it, saved it, or was told of it. */
export class Baseline {
  private record: Fields;
  /** Sent with no answer, so the server may hold either value. */
  private unsettled: string[] = [];

  constructor(record: object) {
    this.record = { ...record };
  }

  restart(record: object): void {
    this.record = { ...record };
  }

  readonly sendChanges: SendChanges = async (body, send) => {
    const changes = Object.entries(body).filter(
      ([name, value]) =>
        value !== undefined && (this.unsettled.includes(name) || inJson(value) !== inJson(this.record[name])),
    );
    const names = changes.map(([name]) => name);
    const only = (fields: unknown): Fields =>
      Object.fromEntries(Object.entries(fields ?? {}).filter(([name]) => names.includes(name)));

    this.unsettled = names;
    try {
      const answer = await send({ ...(Object.fromEntries(changes) as typeof body), was: only(this.record) });
      this.unsettled = [];
      Object.assign(this.record, only(answer));
      return answer;
    } catch (error) {
      // She is about to be told, so saving again is her choice to keep her own.
      Object.assign(this.record, changedElsewhere(error));
      throw error;
    }
  };
}
