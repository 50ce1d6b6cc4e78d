/** Messages by the path of the input that each belongs to, such as `lines.0.qty`. */
export type FieldMessages = Record<string, string>;

/** Something that the rules do not allow. Its message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

/** The input is wrong, whatever the state of the books. */
export class InvalidInput extends Refusal {
  constructor(field: string, message: string, code = 'invalid') {
    super(code, message, { [field]: message });
  }
}

/** The input is well formed, but the state of the books forbids it. */
export class Conflict extends Refusal {
  constructor(code: string, message: string, details?: unknown) {
    super(code, message, undefined, details);
  }
}
