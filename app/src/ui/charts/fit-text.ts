// SVG neither wraps nor measures text, so widths are estimated, a little on the wide side of the system's gothics.

function ems(character: string): number {
  if (character > '\u2000') return 1;
  if (/[ .,:;'|!ijlI()/]/.test(character)) return 0.31;
  if (/[mwMW%@]/.test(character)) return 0.93;
  if (/[frt-]/.test(character)) return 0.4;
  return /[A-Z]/.test(character) ? 0.69 : 0.59;
}

export interface Font {
  readonly size: number;
  readonly bold?: boolean;
}

export function textWidth(text: string, { size, bold }: Font): number {
  const widths = Array.from(text, ems);
  return widths.reduce((sum, width) => sum + (bold && width < 1 ? width * 1.06 : width), 0) * size;
}

/** A Latin word, or one character with the punctuation that may not begin a line. */
const UNBROKEN = /[!-~]{1,16} ?|.[、。）」・ー]? ?/gu;

/** Breaks text into lines no wider than `width`. What does not fit in `most` lines ends in an ellipsis. */
export function fitText(text: string, font: Font, width: number, most = 1): string[] {
  // Control characters and lone surrogates are not allowed in XML, and would spoil the whole image.
  const plain = text.replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ').trim();
  const lines: string[] = [];
  for (const piece of plain.match(UNBROKEN) ?? []) {
    const joined = (lines.at(-1) ?? '') + piece;
    const staysOnLine = lines.length === most || (lines.length > 0 && textWidth(joined.trim(), font) <= width);
    lines[staysOnLine ? lines.length - 1 : lines.length] = staysOnLine ? joined : piece;
  }
  return lines.map((line) => clipped(line.trim(), font, width));
}

function clipped(line: string, font: Font, width: number): string {
  if (textWidth(line, font) <= width) return line;
  let kept = '';
  for (const character of line) {
    if (textWidth(`${kept}${character}…`, font) > width) break;
    kept += character;
  }
  return `${kept.trim()}…`;
}
