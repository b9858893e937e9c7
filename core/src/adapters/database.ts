export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One SQLite statement with `?` placeholders. */
  sql: string;
  parameters?: readonly SqlValue[];
}

/** A SQLite database in WAL mode. Calls run one at a time, in call order. */
export interface DatabaseAdapter {
  queryRows<Row>(statement: SqlStatement): Promise<Row[]>;
  /** Applies all statements or none, and resolves once they are durable. */
  runTransaction(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
