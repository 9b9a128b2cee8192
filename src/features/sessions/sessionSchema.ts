import type { TFunction } from 'i18next';
import { mixed, object, string, type ObjectSchema } from 'yup';

import {
  createNumberSchema,
  createPageCountSchema,
  createPageSchema,
} from '@/components/forms/numberSchemas';
import { MAX_DIARY_TEXT_LENGTH, MAX_SESSION_MINUTES, type Mood } from '@/domain/session';
import { countCharacters } from '@/domain/text';
import { parseWholeNumber } from '@/domain/wholeNumber';

import {
  hasPageFields,
  needsPageCount,
  parsePages,
  type Coordinates,
  type SessionFormSource,
  type SessionFormValues,
} from './sessionForm';

function hasOrderedPages(values: SessionFormValues): boolean {
  const { startPage, endPage } = parsePages(values);
  return endPage >= startPage;
}

function hasPagesOrMinutes(values: SessionFormValues): boolean {
  const { startPage, endPage } = parsePages(values);
  return endPage !== startPage || (parseWholeNumber(values.minutes) ?? 0) > 0;
}

export function createSessionSchema(
  t: TFunction,
  source: SessionFormSource,
  { areMinutesRequired }: { areMinutesRequired: boolean },
): ObjectSchema<SessionFormValues> {
  const hasOnlyMinutes = !hasPageFields(source);
  return object({
    localDate: string().defined(),
    minutes: createNumberSchema(t, {
      min: hasOnlyMinutes ? 1 : 0,
      max: MAX_SESSION_MINUTES,
      isRequired: areMinutesRequired || hasOnlyMinutes,
    }),
    startPage: createPageSchema(t, { isRequired: false }),
    endPage: createPageSchema(t, { isRequired: false })
      .test('order', t('sessions.endBeforeStart'), (_, { parent }) => hasOrderedPages(parent))
      .test('amount', t('sessions.pagesOrMinutesRequired'), (_, { parent }) =>
        hasPagesOrMinutes(parent),
      ),
    pageCount: string()
      .defined()
      .when(['startPage', 'endPage'], ([startPage, endPage], schema) =>
        needsPageCount(source, { startPage, endPage })
          ? createPageCountSchema(t, parsePages({ startPage, endPage }).endPage)
          : schema,
      ),
    mood: mixed<Mood>().defined().nullable(),
    placeName: string().defined(),
    coordinates: mixed<Coordinates>().defined().nullable(),
    text: string()
      .defined()
      .test(
        'length',
        t('diary.textTooLong'),
        (text) => countCharacters(text) <= MAX_DIARY_TEXT_LENGTH,
      ),
  });
}
