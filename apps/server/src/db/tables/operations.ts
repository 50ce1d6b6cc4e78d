export interface OperationTables {
  migrations: { version: number; at: number };
}
