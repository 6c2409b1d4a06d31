import { type Font, fitText, textWidth } from '../../../ui/charts/fit-text';
import { drawGraph, type Graph, type Paper, SWATCH, swatch } from '../../../ui/charts/graph-shapes';
import { across, box, type Picture, type Shape, type TextShape } from '../../../ui/charts/shapes';
import type { Entry, Summary } from '../summary-of';
import type { Card, CardSection } from './card';

const WIDTH = 400;
const LEFT = 32;
const RIGHT = WIDTH - 22;
const INNER = RIGHT - LEFT;
const SMALL = { size: 12 } as const;
const BODY = { size: 14 } as const;
const FIGURE = { size: 15, bold: true } as const;

/** A notebook page that is filled from the top. */
class Page {
  readonly shapes: Shape[] = [];
  readonly paper: Paper;
  y = 22;

  constructor(paper: Paper) {
    this.paper = paper;
  }

  /** Writes at the pen's height without moving it. */
  put(text: string, font: Font, color: string, x: number, anchor?: TextShape['anchor']): void {
    if (text) this.shapes.push({ text, ...font, color, x, y: this.y + font.size * 1.1, anchor });
  }

  write(text: string, font: Font, color: string, most = 2, x = LEFT, width = RIGHT - x): void {
    for (const line of fitText(text, font, width, most)) {
      this.put(line, font, color, x);
      this.y += Math.round(font.size * 1.45);
    }
  }

  rule(stroke: string, width: number, dash?: string): void {
    this.shapes.push({ d: across(LEFT, RIGHT, this.y), stroke, width, dash });
  }
}

function drawSummary(page: Page, { value, suffix = '', remark, caption }: Summary): void {
  const { colors } = page.paper;
  const [large, beside] = [{ size: 40, bold: true }, { size: 17 }];
  const valueEnd = LEFT + 2 + textWidth(value, large) - (value.includes('.') ? 4 : 3);
  const end = valueEnd + (suffix ? 4 + textWidth(suffix, beside) : 0) + 4;
  const baseline = page.y + 46;
  const at = (text: string, font: Font, color: string, x: number, y = baseline): Shape => ({
    text,
    ...font,
    color,
    x,
    y,
  });
  page.shapes.push(box(LEFT, baseline - 9, end - LEFT, 14, colors.highlighter), at(value, large, colors.ink, LEFT + 2));
  if (suffix) page.shapes.push(at(suffix, beside, colors.ink, valueEnd + 4));
  page.y = baseline + 10;

  if (remark) {
    const color = colors[remark.tone ?? 'ink'];
    if (end + 12 + textWidth(remark.text, FIGURE) <= RIGHT) page.shapes.push(at(remark.text, FIGURE, color, end + 12));
    else page.write(remark.text, FIGURE, color);
  }
  page.write(caption, SMALL, colors.pencil);
}

function drawGraphAndLegend(page: Page, graph: Graph): void {
  const { colors } = page.paper;
  const drawn = drawGraph(graph, INNER + 8, 230, page.paper);
  if (!drawn) return;
  page.shapes.push({ left: LEFT - 8, top: page.y, shapes: drawn.shapes });
  page.y += drawn.height + 2;

  let x = LEFT;
  for (const { label, pen } of graph.legend) {
    const [text = ''] = fitText(label, SMALL, INNER - SWATCH.width - 4);
    const width = SWATCH.width + 4 + textWidth(text, SMALL);
    if (x > LEFT && x + width > RIGHT) [x, page.y] = [LEFT, page.y + 19];
    page.shapes.push({ left: x, top: page.y + 2, shapes: swatch(pen, colors).shapes });
    page.put(text, SMALL, colors.pencil, x + SWATCH.width + 4);
    x += width + 14;
  }
  if (graph.legend.length > 0) page.y += 19;
}

function drawEntry(page: Page, { label, color, value, bar, detail = '', remark, comment = '' }: Entry): void {
  const { colors } = page.paper;
  const x = color ? LEFT + 11 : LEFT;
  const remarkFont = { ...SMALL, bold: Boolean(remark?.tone) };
  const remarkWidth = remark ? textWidth(remark.text, remarkFont) + 8 : 0;
  const labelWidth = RIGHT - x - textWidth(value, FIGURE) - 10;
  // A short name leaves room for the small print on its own line, which keeps ten subjects within one image.
  const oneLine = color && textWidth(label, BODY) + textWidth(detail, SMALL) + remarkWidth + 28 <= labelWidth;
  const smallPrint = (end: number): void => {
    if (remark) page.put(remark.text, remarkFont, colors[remark.tone ?? 'pencil'], end, 'end');
    if (oneLine) page.put(detail, SMALL, colors.pencil, end - remarkWidth, 'end');
    else page.put(detail, SMALL, colors.pencil, x);
  };

  page.y += 6;
  if (color) page.shapes.push(box(LEFT, page.y + 3, 5, 15, color));
  page.put(value, FIGURE, colors.ink, RIGHT, 'end');
  if (oneLine) {
    page.y += 3;
    smallPrint(RIGHT - Math.max(value.includes('/') ? 84 : 62, textWidth(value, FIGURE) + 10));
    page.y -= 3;
  }
  page.y += 1;
  page.write(label, BODY, colors.ink, 3, x, labelWidth);

  if (bar) {
    const along = (share: number): number => Math.min(1, Math.max(0, share)) * (RIGHT - x);
    page.y += 3;
    page.shapes.push(
      box(x, page.y, RIGHT - x, 4, colors.rule),
      box(x, page.y, along(bar.share), 4, color ?? colors.accent),
    );
    if (typeof bar.mark === 'number') page.shapes.push(box(x + along(bar.mark) - 1, page.y - 3, 2, 10, colors.ink));
    page.y += 7;
  }
  if (!oneLine && (detail || remark)) {
    smallPrint(RIGHT);
    page.y += 17;
  }
  page.write(comment, SMALL, colors.pencil, 3, x);
  if (!bar) {
    page.y += 5;
    page.rule(colors.rule, 1, '1 2');
  }
}

function drawSection(page: Page, { title, caption = '', entries, more = '' }: CardSection): void {
  const { colors } = page.paper;
  if (entries.length === 0) return;
  page.y += 12;
  page.write(title ?? '', { ...BODY, bold: true }, colors.ink);
  page.y += 2;
  page.rule(colors.ink, 1.25);
  page.y += 3;
  page.write(caption, SMALL, colors.pencil);
  for (const entry of entries) drawEntry(page, entry);
  page.y += more ? 4 : 0;
  page.write(more, SMALL, colors.pencil);
}

export function drawCard(card: Card, signature: string, paper: Paper): Picture {
  const { colors } = paper;
  const page = new Page(paper);
  page.write(card.title, { size: 20, bold: true }, colors.ink, 3);
  for (const caption of card.captions) page.write(caption, SMALL, colors.pencil);
  page.y += 10;
  const heading = box(0, 0, WIDTH, page.y, colors.tint);
  page.y += 4;

  if (card.summary) drawSummary(page, card.summary);
  if (card.graph) drawGraphAndLegend(page, card.graph);
  for (const section of card.sections) drawSection(page, section);
  page.y += 14;
  page.put(signature, { ...SMALL, bold: true }, colors.accent, RIGHT, 'end');

  const height = Math.ceil(page.y + 32);
  const marginLine = box(15, 0, 1.5, height, colors.rule);
  return { width: WIDTH, height, shapes: [box(0, 0, WIDTH, height, colors.page), heading, marginLine, ...page.shapes] };
}
