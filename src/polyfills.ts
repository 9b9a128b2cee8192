// Hermes lacks Array.prototype.toSorted (called by Kysely) and Intl.PluralRules (by i18next).
import 'core-js/actual/array/to-sorted';
import 'intl-pluralrules';
