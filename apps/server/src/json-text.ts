/** An answer that is stored as JSON, and so is sent without being read and written again. */
export class JsonText<Value> {
  declare readonly standsFor: Value;

  constructor(readonly text: string) {}
}
