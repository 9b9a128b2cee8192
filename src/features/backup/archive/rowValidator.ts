import type { BackupRows, BackupTable } from '@/database/backupRepository';

import { InvalidArchiveError } from './archiveFormat';
import { TABLE_RULES, type TableRules } from './tableRules';
import type { Predicate } from './valuePredicates';

interface RowValidator {
  /** Throws `InvalidArchiveError`. Call it for the tables in `BACKUP_TABLES` order. */
  validateRows(table: BackupTable, rows: unknown[]): void;
}

function createRowError(table: BackupTable, problem: string): InvalidArchiveError {
  return new InvalidArchiveError('corrupted', `A row of table ${table} ${problem}`);
}

function validateColumns(table: BackupTable, rows: unknown[]): void {
  const columns = Object.entries<Predicate>(TABLE_RULES[table].columns).map(([name, isValid]) => ({
    name,
    isValid,
  }));
  for (const row of rows) {
    if (typeof row !== 'object' || row === null || Object.keys(row).length !== columns.length) {
      throw createRowError(table, `is not an object with ${columns.length} columns`);
    }
    const values = row as Record<string, unknown>;
    const invalidColumn = columns.find(({ name, isValid }) => !isValid(values[name]));
    if (invalidColumn) throw createRowError(table, `has an invalid ${invalidColumn.name}`);
  }
}

/** Returns a validator that retains only the keys of the rows that it has accepted. */
export function createRowValidator(): RowValidator {
  const primaryKeys = new Set<string>();
  const uniqueKeys = new Set<string>();

  function addKey(keys: Set<string>, table: BackupTable, key: string): void {
    const qualifiedKey = `${table}/${key}`;
    if (keys.has(qualifiedKey)) throw createRowError(table, `repeats the key ${key}`);
    keys.add(qualifiedKey);
  }

  function validateConstraints<Table extends BackupTable>(
    table: Table,
    row: BackupRows[Table],
  ): void {
    const rules: TableRules<BackupRows[Table]> = TABLE_RULES[table];
    const primaryKey = rules.getPrimaryKey(row);
    if (rules.isConsistent?.(row) === false) {
      throw createRowError(table, `with key ${primaryKey} has inconsistent columns`);
    }
    for (const [parentTable, parentKey] of rules.getReferences?.(row) ?? []) {
      if (!primaryKeys.has(`${parentTable}/${parentKey}`)) {
        throw createRowError(table, `references the missing key ${parentKey} of ${parentTable}`);
      }
    }
    addKey(primaryKeys, table, primaryKey);
    const uniqueKey = rules.getUniqueKey?.(row) ?? null;
    if (uniqueKey !== null) addKey(uniqueKeys, table, uniqueKey);
  }

  return {
    validateRows(table, rows) {
      validateColumns(table, rows);
      for (const row of rows) validateConstraints(table, row as BackupRows[BackupTable]);
    },
  };
}
