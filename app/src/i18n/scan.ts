import type { Translation } from './translation';

export const ja = {} as const;

export const en: Translation<typeof ja> = {};
