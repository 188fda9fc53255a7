import type { SqlConnection } from '@/types/database';
import type { Category } from '@/types/reminder';
import { foldCase } from '@/utils/text';

import { upsertRows } from './sql';

const COLUMNS = ['id', 'name', 'color', 'sortOrder', 'createdAt'] as const;

export function selectCategories(connection: SqlConnection): Promise<Category[]> {
  return connection.selectRows(
    `SELECT ${COLUMNS.join()} FROM categories ORDER BY sortOrder, createdAt, rowid`,
  );
}

export function upsertCategories(connection: SqlConnection, categories: Category[]): Promise<void> {
  return upsertRows(
    connection,
    { table: 'categories', columns: [...COLUMNS, 'nameKey'], conflictColumns: ['id'] },
    categories.map((category) => [
      ...COLUMNS.map((column) => category[column]),
      foldCase(category.name),
    ]),
  );
}

/** The foreign key sets `categoryId` to null on the category's reminders. */
export function deleteCategoryRow(connection: SqlConnection, id: string): Promise<void> {
  return connection.executeStatement('DELETE FROM categories WHERE id = ?', [id]);
}
