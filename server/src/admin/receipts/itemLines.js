import {
  ITEM_CONDITION_LABELS,
  RECEIPT_DESCRIPTION_MAX_LENGTH,
  RECEIPT_MAX_LINE_COUNT,
  RECEIPT_MAX_QUANTITY,
} from '@respruce/rules';
import { z } from 'zod';
import { fields } from '../forms/fields.js';

/** Validates the `items` field of the editor in itemLines.njk, giving a receipt's items. */
export function createItemLinesSchema(categoryNames) {
  const lineSchema = z.object({
    category: fields.choice(categoryNames),
    qty: fields.integer(1, RECEIPT_MAX_QUANTITY, 'For more, add a line.'),
    condition: fields.choice(ITEM_CONDITION_LABELS),
    description: fields.optional(fields.text(RECEIPT_DESCRIPTION_MAX_LENGTH), ''),
  });
  return fields
    .rows(lineSchema, ['category', 'qty', 'description'])
    .refine((lines) => lines.length > 0, 'Add at least one item.')
    .refine(
      (lines) => lines.length <= RECEIPT_MAX_LINE_COUNT,
      `A receipt holds at most ${RECEIPT_MAX_LINE_COUNT} lines.`,
    );
}
