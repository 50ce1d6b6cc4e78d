import type { SchemaBuilder } from '../schema-builder';

export async function extendSandbox(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('sandboxTransfers', { keepsCard: ['int', 0], chargeId: 'text?', returnUrl: 'text?' });
}
