import {
  literal,
  Op,
  type Attributes,
  type FindOptions,
  type Model,
  type ModelStatic,
  type WhereOptions,
} from 'sequelize';
import { z } from 'zod';
import { escapeValue } from '../database/connection.js';
import { LIMITS } from '../limits.js';
import { createValidationError } from './errors.js';
import { idSchema, instantInputSchema } from './schemas.js';

const DEFAULT_PAGE_SIZE = 50;
const MAX_CURSOR_LENGTH = 4000;

type CursorValue = string | number | Date;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageOrder {
  direction: 'ASC' | 'DESC';
  /** Non-null attributes in sort order, with the schema of each cursor value. The last is unique. */
  keys: Record<string, z.ZodType<CursorValue>>;
}

const CREATION_KEYS = { createdAt: instantInputSchema, id: idSchema };
export const NEWEST_FIRST: PageOrder = { direction: 'DESC', keys: CREATION_KEYS };
export const OLDEST_FIRST: PageOrder = { direction: 'ASC', keys: CREATION_KEYS };

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}

export function encodeCursor(sortValues: unknown[]): string {
  return Buffer.from(JSON.stringify(sortValues)).toString('base64url');
}

function decodeCursor(cursor: string, order: PageOrder): CursorValue[] {
  try {
    const values = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return Object.values(order.keys).map((schema, index) => schema.parse(values[index]));
  } catch {
    throw createValidationError([
      { path: 'cursor', message: 'Expected a nextCursor of this list' },
    ]);
  }
}

function buildCursorCondition(
  model: ModelStatic<Model>,
  order: PageOrder,
  cursor: string,
): WhereOptions {
  const attributes = model.getAttributes();
  const columns = Object.keys(order.keys).map(
    (key) => `"${model.name}"."${attributes[key]?.field ?? key}"`,
  );
  const values = decodeCursor(cursor, order).map(escapeValue);
  const operator = order.direction === 'ASC' ? '>' : '<';
  return literal(`(${columns.join(', ')}) ${operator} (${values.join(', ')})`);
}

interface PageOptions<Row> extends Pick<FindOptions<Row>, 'attributes'> {
  where: WhereOptions<Row>;
  order: PageOrder;
  page: PageQuery;
}

/** Reads one keyset page as plain rows. */
export async function findPage<Instance extends Model>(
  model: ModelStatic<Instance>,
  { where, order, page, attributes }: PageOptions<Attributes<Instance>>,
): Promise<Page<Attributes<Instance>>> {
  const rows: Attributes<Instance>[] = await model.findAll({
    attributes,
    where: page.cursor
      ? { [Op.and]: [where, buildCursorCondition(model, order, page.cursor)] }
      : where,
    order: Object.keys(order.keys).map((key) => [key, order.direction]),
    limit: page.limit + 1,
    raw: true,
  });
  const items = rows.slice(0, page.limit);
  const lastRow: Record<string, unknown> | undefined = items.at(-1);
  const sortValues = Object.keys(order.keys).map((key) => lastRow?.[key]);
  return { items, nextCursor: rows.length > page.limit ? encodeCursor(sortValues) : null };
}
