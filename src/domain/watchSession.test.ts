import { buildWatchPayload } from '@dev/fakes/watch/watchApp';

import { buildWatchSession, getWatchDurationMin, parseWatchPayload } from './watchSession';

const NOW = new Date(2026, 5, 15, 12);

describe('parseWatchPayload', () => {
  it('accepts the JSON that the watch app encodes', () => {
    const payload = {
      bookId: 'emma',
      bookTitle: 'Emma',
      startedAt: '2026-06-14T20:00:00Z',
      localDate: '2026-06-14',
      elapsedSeconds: 1928.42,
      startPage: 50,
      endPage: 120,
    };

    expect(parseWatchPayload(JSON.stringify(payload))).toEqual(payload);
  });

  it.each(['', '{"bookId":', 'null', '7', '[]', '{}'])('returns null for the text %p', (json) => {
    expect(parseWatchPayload(json)).toBeNull();
  });

  it.each([
    { bookId: null },
    { startedAt: 'yesterday' },
    { startedAt: 1_781_467_200 },
    { startedAt: null },
    { localDate: '2026-02-30' },
    { elapsedSeconds: '60' },
    { startPage: -1 },
    { endPage: 1.5 },
  ])('returns null for the field %j', (field) => {
    const payloadJson = JSON.stringify({ ...buildWatchPayload(NOW), ...field });

    expect(parseWatchPayload(payloadJson)).toBeNull();
  });
});

describe('getWatchDurationMin', () => {
  it.each([
    { elapsedSeconds: 1928, expectedMinutes: 32 },
    { elapsedSeconds: 5, expectedMinutes: 1 },
    { elapsedSeconds: -600, expectedMinutes: 1 },
    { elapsedSeconds: 200_000, expectedMinutes: 1440 },
  ])('returns $expectedMinutes for $elapsedSeconds s', ({ elapsedSeconds, expectedMinutes }) => {
    expect(getWatchDurationMin(buildWatchPayload(NOW, { elapsedSeconds }))).toBe(expectedMinutes);
  });
});

describe('buildWatchSession', () => {
  it('keeps the localDate of the watch when it differs from the UTC date', () => {
    const payload = buildWatchPayload(NOW, {
      startedAt: '2026-06-13T23:30:00Z',
      localDate: '2026-06-14',
    });

    expect(buildWatchSession('session', payload, null)).toMatchObject({
      startedAt: '2026-06-13T23:30:00.000Z',
      localDate: '2026-06-14',
    });
  });

  it.each([
    { pageCount: 300, expectedPages: { startPage: 250, endPage: 300 } },
    { pageCount: 200, expectedPages: { startPage: 200, endPage: 200 } },
    { pageCount: null, expectedPages: { startPage: 250, endPage: 320 } },
  ])('clamps pages 250 to 320 to pageCount $pageCount', ({ pageCount, expectedPages }) => {
    const payload = buildWatchPayload(NOW, { startPage: 250, endPage: 320 });

    expect(buildWatchSession('session', payload, pageCount)).toMatchObject(expectedPages);
  });
});
