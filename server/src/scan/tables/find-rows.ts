import { type Box, centreX, centreY, heightOf, overlapX, union } from '../geometry';
import { cheapest } from '../statistics';
import {
  describesFigures,
  type Figure,
  isFigure,
  isText,
  isUnderstood,
  namesLine,
  type Text,
  type Token,
} from '../text/token';

export interface KeyedFigure {
  readonly figure: Figure;
  /** The words that lead up to it in a plain line, as 偏差値 does in 国語 135点 偏差値 57.1. */
  readonly keys: readonly Text[];
}

/** Figures side by side, with the text at their left. */
export interface Row {
  readonly head?: Text;
  readonly figures: readonly KeyedFigure[];
  /** Round the figures alone. */
  readonly box: Box;
}

export function findRows(tokens: readonly Token[]): Row[] {
  return chain(tokens).flatMap((line) =>
    isHeaderLine(line) ? [] : cutIntoRows(line.filter((_, at) => !isOrdinal(line, at))),
  );
}

/** Links each token to its nearest level neighbour, so that tables side by side can keep their own row heights. */
function chain(tokens: readonly Token[]): Token[][] {
  const gap = (a: Token, b: Token): number => {
    const height = (heightOf(a.box) + heightOf(b.box)) / 2;
    const off = Math.abs(centreY(a.box) - centreY(b.box)) / height;
    return centreX(b.box) > centreX(a.box) && off < 0.5
      ? b.box.left - a.box.right + (off > 0.3 ? 4 * off * height : 0)
      : Number.POSITIVE_INFINITY;
  };
  const next = new Map<Token, Token>();
  for (const token of tokens) {
    const before = cheapest(tokens, (other) => gap(other, token));
    const rival = before && next.get(before);
    if (before && !standsBetween(before, token, tokens) && (!rival || gap(before, token) < gap(before, rival)))
      next.set(before, token);
  }
  const followers = new Set(next.values());
  return tokens
    .filter((token) => !followers.has(token))
    .map((first) => {
      const line = [first];
      for (let token = next.get(first); token; token = next.get(token)) line.push(token);
      return line;
    });
}

/** Whether a cell spans the row of the text after it and another, as a score spans the rows 校内 and 全国. */
function standsBetween({ box }: Token, next: Token, tokens: readonly Token[]): boolean {
  const offOf = (other: Token): number => (centreY(other.box) - centreY(box)) / heightOf(next.box);
  return (
    isText(next) &&
    Math.abs(offOf(next)) > 0.3 &&
    tokens.some((other) => overlapX(other.box, next.box) > 0 && Math.abs(offOf(other) + offOf(next)) < 0.4)
  );
}

/** A header misread as a figure must not turn its whole line into a row. */
function isHeaderLine(line: readonly Token[]): boolean {
  const figures = line.filter(isFigure);
  const texts = line.filter(isText);
  const outnumbered = texts.filter(describesFigures).length > 2 * figures.length;
  const slight = figures.every(({ text, chance }) => (outnumbered || chance < 0.9) && text.length < 3);
  if (texts.filter(namesLine).length > 3 * figures.length + 1) return true;
  return slight && texts.length > 2 * figures.length && texts.some(isUnderstood) && !texts.slice(0, 2).some(namesLine);
}

/** A number or code before a name. In a table beside the scores, it would pass for the end of their row. */
function isOrdinal(line: readonly Token[], at: number): boolean {
  const [before, own, after] = [line[at - 1], line[at], line[at + 1]];
  if (own?.kind !== 'figure' || after?.kind !== 'text' || !/^\d+$/.test(own.text) || describesFigures(after))
    return false;
  if (!before) return true;
  const nearer = after.box.left - own.box.right < own.box.left - before.box.right;
  return (
    own.text.length === 1 && !namesLine(after) && ((nearer && at + 2 < line.length) || /大学|学部/.test(after.text))
  );
}

/** Whether texts side by side head columns, so that figures after them are a scale or belong to another table. */
function areHeaders(texts: readonly Text[]): boolean {
  const roles = texts.filter(({ header }) => header.roles.length > 0).length;
  return !texts.some(namesLine) && roles >= (texts.some(({ header }) => header.stub) ? 1 : 3);
}

function cutIntoRows(line: readonly Token[]): Row[] {
  const rows: { head?: Text; figures: KeyedFigure[] }[] = [];
  let texts: Text[] = [];
  for (const token of line) {
    if (isText(token)) {
      if (isUnderstood(token) || token.text.length > 1 || rows.length === 0) texts.push(token);
      continue;
    }
    const current = rows.at(-1);
    const keys = texts.slice(texts.findLastIndex((text) => !describesFigures(text)) + 1);
    if (keys.length > 0 && areHeaders(texts)) continue;
    const goesOn = keys.length === texts.length || (keys.length > 0 && !texts.some(namesLine) && texts.length < 3);
    if (current && goesOn) current.figures.push({ figure: token, keys });
    else rows.push({ head: texts.at(-1), figures: [{ figure: token, keys: [] }] });
    texts = [];
  }
  return rows.map((row) => ({ ...row, box: union(row.figures.map(({ figure }) => figure.box)) }));
}
