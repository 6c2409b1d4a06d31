import { open } from '@op-engineering/op-sqlite';
import type { Databases } from '../data/sql-driver';

export const databases: Databases = {
  async open(name) {
    const database = open({ name });
    return {
      execute: async (sql, values = []) => (await database.execute(sql, [...values])).rows,
      close: () => database.closeAsync(),
    };
  },
  remove: async (name) => open({ name }).delete(),
};
