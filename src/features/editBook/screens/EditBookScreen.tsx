import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/layout/screenProps';

import { NewBookEditor } from '../components/NewBookEditor';
import { StoredBookLoader } from '../components/StoredBookLoader';

export function EditBookScreen({ route: { params } }: ScreenProps<'EditBook'>): ReactNode {
  return 'bookId' in params ? (
    <StoredBookLoader bookId={params.bookId} />
  ) : (
    <NewBookEditor {...params} />
  );
}
