import * as v from 'valibot';

import { categoryNameSchema, toInvalidInput, type InvalidInput } from '@/domain/validation';
import type { ProRequired } from '@/types/billing';
import type { Category } from '@/types/reminder';
import { foldCase } from '@/utils/text';

import type { ServiceContext } from './context';
import {
  deleteCategoryRow,
  selectCategories,
  upsertCategories,
} from './database/category-repository';
import { checkCategoryLimit } from './limits';

type SaveCategoryResult = { status: 'committed'; category: Category } | InvalidInput | ProRequired;

export function listCategories({ database }: ServiceContext): Promise<Category[]> {
  return database.read(selectCategories);
}

export function checkCategoryAddition({ database }: ServiceContext): Promise<ProRequired | null> {
  return database.read(async (connection) =>
    checkCategoryLimit(connection, (await selectCategories(connection)).length),
  );
}

/** Adds a category, or renames and recolors the one with `id`. */
export async function saveCategory(
  context: ServiceContext,
  input: { id?: string; name: string; color: string },
): Promise<SaveCategoryResult> {
  const parsed = v.safeParse(v.object({ name: categoryNameSchema }), input);
  if (!parsed.success) return toInvalidInput(parsed.issues);
  const { name } = parsed.output;

  const result = await context.database.write<SaveCategoryResult>(async (connection) => {
    const categories = await selectCategories(connection);
    const stored = categories.find(({ id }) => id === input.id);
    const refusal = stored ? null : await checkCategoryLimit(connection, categories.length);
    if (refusal) return refusal;
    if (categories.some((other) => other !== stored && foldCase(other.name) === foldCase(name))) {
      return { status: 'invalid', errors: { name: 'You already have a category with this name' } };
    }
    const sortOrder = (categories.at(-1)?.sortOrder ?? -1) + 1;
    const base = stored ?? { id: context.generateId(), sortOrder, createdAt: Date.now() };
    const category = { ...base, name, color: input.color };
    await upsertCategories(connection, [category]);
    return { status: 'committed', category };
  });
  if (result.status === 'committed') context.changedResources.setValue(['categories']);
  return result;
}

/** Deletes the category and moves its reminders to None. */
export async function deleteCategory(context: ServiceContext, id: string): Promise<void> {
  await context.database.write((connection) => deleteCategoryRow(connection, id));
  context.changedResources.setValue(['categories', 'reminders']);
}
