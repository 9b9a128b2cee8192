import addBookText from './addBook.json';
import backupText from './backup.json';
import bookText from './book.json';
import commonText from './common.json';
import importText from './import.json';
import libraryText from './library.json';
import searchText from './search.json';
import settingsText from './settings.json';
import statsText from './stats.json';
import watchText from './watch.json';
import widgetsText from './widgets.json';

export default {
  ...addBookText,
  ...backupText,
  ...bookText,
  ...commonText,
  ...importText,
  ...libraryText,
  ...searchText,
  ...settingsText,
  ...statsText,
  ...watchText,
  ...widgetsText,
};
