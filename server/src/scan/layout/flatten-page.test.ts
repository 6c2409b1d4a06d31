import { expect, test } from 'vitest';
import { centreX, centreY } from '../geometry';
import { flattenPage } from './flatten-page';

test('the rows of a tilted, curled table come out level, and map back to where they were', () => {
  const rise = (x) => 0.03 * x + 12 * Math.sin(x / 250);
  const patches = Array.from({ length: 80 }, (_, at) => {
    const [x, y] = [150 * (at % 8), 40 * Math.floor(at / 8)];
    return { centre: { x, y: y + rise(x) }, angle: Math.atan(rise(x + 1) - rise(x)), length: 80, thickness: 26 };
  });
  const { boxes, toView } = flattenPage(patches);

  for (const [at, box] of boxes.entries()) {
    expect(Math.abs(centreY(box) - centreY(boxes[at - (at % 8)]))).toBeLessThan(3);
    const { x, y } = toView({ x: centreX(box), y: centreY(box) });
    expect(Math.hypot(x - patches[at].centre.x, y - patches[at].centre.y)).toBeLessThan(0.5);
  }
});
