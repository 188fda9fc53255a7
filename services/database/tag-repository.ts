import type { SqlConnection } from '@/types/database';
import type { Tag } from '@/types/reminder';
import { foldCase, normalizeForSearch } from '@/utils/text';

import { JSON_LIST, upsertRows } from './sql';

export function selectAllTags(connection: SqlConnection): Promise<Tag[]> {
  return connection.selectRows('SELECT id, name FROM tags ORDER BY nameKey');
}

export async function selectTagNames(connection: SqlConnection, ids: string[]): Promise<string[]> {
  const sql = `SELECT name FROM tags WHERE id IN ${JSON_LIST} ORDER BY nameKey`;
  const rows = await connection.selectRows<{ name: string }>(sql, [JSON.stringify(ids)]);
  return rows.map(({ name }) => name);
}

export function upsertTags(connection: SqlConnection, tags: Tag[]): Promise<void> {
  return upsertRows(
    connection,
    { table: 'tags', columns: ['id', 'name', 'nameKey', 'searchText'], conflictColumns: ['id'] },
    tags.map(({ id, name }) => [id, name, foldCase(name), normalizeForSearch(name)]),
  );
}

/** Returns the distinct tag ids for `names`, and creates the tags that do not exist. */
export async function resolveTagIds(
  connection: SqlConnection,
  names: string[],
  generateId: () => string,
): Promise<string[]> {
  if (names.length === 0) return [];
  const missingNames = new Map(names.map((name) => [foldCase(name), name]));
  const storedTags = await connection.selectRows<{ id: string; nameKey: string }>(
    `SELECT id, nameKey FROM tags WHERE nameKey IN ${JSON_LIST}`,
    [JSON.stringify([...missingNames.keys()])],
  );
  for (const { nameKey } of storedTags) missingNames.delete(nameKey);
  const newTags = [...missingNames.values()].map((name) => ({ id: generateId(), name }));
  await upsertTags(connection, newTags);
  return [...storedTags, ...newTags].map(({ id }) => id).sort();
}
