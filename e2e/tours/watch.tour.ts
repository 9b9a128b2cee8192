import type { TourContext } from './tour';

export default async function visitWatch({ page, t, openApp, captureState }: TourContext) {
  const states = [
    { name: 'added', action: { watchSession: '24' }, text: t('watchSync.added', { count: 1 }) },
    { name: 'last-page', action: { watchSession: '999' }, text: t('finishPrompt.title') },
    {
      name: 'book-deleted',
      action: { watchDeletedBookSession: '' },
      text: t('watchSync.notAddedTitle'),
    },
    { name: 'malformed', action: { watchMalformedSession: '' }, text: t('watchSync.malformed') },
  ];

  for (const { name, action, text } of states) {
    await openApp('/library', action);
    await page.getByText(text).first().waitFor();
    await captureState(name);
  }
}
