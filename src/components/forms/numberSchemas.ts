import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { MAX_PAGE_COUNT } from '@/domain/book';
import { parseWholeNumber } from '@/domain/wholeNumber';

interface NumberRule {
  min: number;
  max: number;
  isRequired: boolean;
}

/** Returns the schema of a text field that holds an integer from `min` to `max`. */
export function createNumberSchema(
  t: TFunction,
  { min, max, isRequired }: NumberRule,
): StringSchema<string> {
  return string()
    .defined()
    .test('range', t('pageInput.outOfRange', { min, max }), (text) => {
      if (text.trim() === '') return !isRequired;
      const value = parseWholeNumber(text);
      return value !== null && value >= min && value <= max;
    });
}

export function createPageSchema(
  t: TFunction,
  { isRequired }: Pick<NumberRule, 'isRequired'>,
): StringSchema<string> {
  return createNumberSchema(t, { min: 0, max: MAX_PAGE_COUNT, isRequired });
}

/** Returns the schema of a required page count that includes `page`. */
export function createPageCountSchema(t: TFunction, page: number): StringSchema<string> {
  const min = Math.min(Math.max(page, 1), MAX_PAGE_COUNT);
  return createNumberSchema(t, { min, max: MAX_PAGE_COUNT, isRequired: true });
}
