import { expect, it } from 'vitest';
import { parseServerAddress } from './server-address';

it.each([
  ['grades.example.com', 'https://grades.example.com'],
  [' ｈｔｔｐｓ：／／grades.example.com／ ', 'https://grades.example.com'],
  ['http://192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['', null],
  ['two words', null],
  ['ftp://example.com', null],
  ['student@example.com', null],
])('reads %j as %j', (typed, address) => expect(parseServerAddress(typed)).toBe(address));
