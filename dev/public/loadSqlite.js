import initializeSqlite from './sqlite/index.mjs';

globalThis.initializeSqlite = initializeSqlite;
