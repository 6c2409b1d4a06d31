import { Base64 } from 'js-base64';
import { derivedId } from '../../records/ids';

const VERSION = 1;
const CODE = /haiten(\d+)-([0-9a-f]{8})-([\w-]+)/;
const CODE_START = /haiten\d/;

/** Over fifty times the length of a real university's three tables. */
export const CODE_MAX = 20_000;

export type CodeProblem = 'notFound' | 'damaged' | 'tooLarge' | 'newer';

const checksum = (body: string): string => derivedId('sharedTable', body).slice(0, 8);

/** Letters, digits, - and _ only, so that it survives a link's fragment and a chat message. */
export function packCode(payload: unknown): string {
  const body = Base64.encodeURI(JSON.stringify(payload));
  return `haiten${VERSION}-${checksum(body)}-${body}`;
}

/** Finds the code in a link or a pasted message. The checksum stops a cut or mistyped code from giving other points. */
export function unpackCode(text: string): { readonly payload: unknown } | CodeProblem {
  if (text.length > CODE_MAX + 1000) return 'tooLarge';
  const [, version, sum, body] = CODE.exec(text) ?? [];
  if (!body) return CODE_START.test(text) ? 'damaged' : 'notFound';
  if (Number(version) > VERSION) return 'newer';
  if (Number(version) !== VERSION || sum !== checksum(body)) return 'damaged';
  try {
    return { payload: JSON.parse(Base64.decode(body)) };
  } catch {
    return 'damaged';
  }
}
