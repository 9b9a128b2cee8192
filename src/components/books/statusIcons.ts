import BookDashedIcon from '@hugeicons/core-free-icons/BookDashedIcon';
import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';

import type { IconData } from '@/components/Icon';
import type { BookStatus } from '@/domain/book';

export const STATUS_ICONS: Record<BookStatus, IconData> = {
  want: Bookmark02Icon,
  reading: BookOpen01Icon,
  finished: Tick02Icon,
  dnf: BookDashedIcon,
};
