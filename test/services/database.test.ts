import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, NewerSchemaError } from '@/services/database/connection';
import {
  selectCountsDueBefore,
  selectReminderCount,
  selectReminderPage,
} from '@/services/database/list-repository';
import { selectAlertCandidates, selectAllReminders } from '@/services/database/reminder-repository';
import { selectSettings, upsertSettings } from '@/services/database/settings-repository';

import { NOW } from '../support/records';
import { openTestConnection } from '../support/sqlite';

let filePath;
beforeEach(() => {
  filePath = path.join(mkdtempSync(path.join(tmpdir(), 'punctual-')), 'test.db');
});
afterEach(() => rmSync(path.dirname(filePath), { recursive: true }));

const openFileDatabase = () => createDatabase(async () => openTestConnection(filePath));
const openMemoryDatabase = () => createDatabase(async () => openTestConnection());

test('a damaged file is reported and left unchanged, and the next task tries again', async () => {
  const content = 'not a database '.repeat(500);
  writeFileSync(filePath, content);
  const database = openFileDatabase();

  await expect(database.read(selectAllReminders)).rejects.toThrow('not a database');
  expect(readFileSync(filePath, 'utf8')).toBe(content);

  rmSync(filePath);
  expect(await database.read(selectAllReminders)).toEqual([]);
  await database.read((connection) => connection.close());
});

test('a file from a newer version is refused and left unchanged', async () => {
  const connection = openTestConnection(filePath);
  await connection.executeScript('PRAGMA user_version = 99');
  await connection.close();
  const content = readFileSync(filePath);

  await expect(openFileDatabase().read(selectAllReminders)).rejects.toThrow(NewerSchemaError);
  expect(readFileSync(filePath)).toEqual(content);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  const database = openMemoryDatabase();
  await Promise.allSettled([
    database.write(async (connection) => {
      await upsertSettings(connection, { theme: 'dark' });
      throw new Error('injected failure');
    }),
    database.write((connection) => upsertSettings(connection, { snoozeMinutes: 5 })),
  ]);

  expect(await database.read(selectSettings)).toMatchObject({ theme: 'system', snoozeMinutes: 5 });
});

test('list, count and alert queries neither scan nor sort the table', async () => {
  const steps = [];
  await openMemoryDatabase().read(async (connection) => {
    const explainingConnection = {
      async selectRows(sql, parameters) {
        steps.push(...(await connection.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
        return connection.selectRows(sql, parameters);
      },
    };
    for (const categoryId of [undefined, null, 'id']) {
      for (const status of ['active', 'completed']) {
        await selectReminderPage(
          explainingConnection,
          { status, categoryId },
          { offset: 0, limit: 40 },
        );
        await selectReminderCount(explainingConnection, { status, categoryId });
      }
      await selectCountsDueBefore(explainingConnection, { status: 'active', categoryId }, [NOW]);
    }
    await selectAlertCandidates(explainingConnection, { ids: [], now: NOW, limit: 60 });
  });

  expect(steps.length).toBeGreaterThan(15);
  expect(
    steps.filter(({ detail }) => /^SCAN reminders$|TEMP B-TREE FOR ORDER BY/.test(detail)),
  ).toEqual([]);
});
