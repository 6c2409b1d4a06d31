import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');
export const APP = resolve(ROOT, 'app');
export const DIST = resolve(ROOT, process.env.DIST_DIR ?? 'dist');
export const WEB_DIST = resolve(DIST, 'web');
export const SERVER_DIST = resolve(DIST, 'server');
export const SERVER_ENTRY = resolve(SERVER_DIST, 'main.js');
