import { PAPERS } from '@grade/domain/catalog/papers';
import { known } from '@grade/domain/records/fields';
import type { Subject } from '@grade/domain/records/select';
import { CATEGORIES, type Category } from '@grade/domain/records/subject';
import type { Scheme } from './tokens';

/** A family of hues for each 教科, far enough apart that two of its papers differ in one graph. */
const HUES: Record<Category, readonly number[]> = {
  japanese: [354, 12, 338, 2],
  social: [36, 20, 50, 28],
  math: [218, 240, 194, 206],
  science: [158, 88, 126, 176],
  foreign: [272, 316, 292, 256],
  information: [182, 190, 174, 186],
  other: [210, 30, 150, 300],
};

/** Depends on the subject alone, so reordering or adding subjects never changes a colour. */
export function subjectColor({ id, data }: Subject, scheme: Scheme): string {
  const category = known(CATEGORIES, data.category);
  const place = PAPERS.filter((paper) => paper.category === category).findIndex((paper) => paper.id === data.paper);
  const shade = (place >= 0 ? place : Number.parseInt(id.slice(0, 2), 16)) % 8;
  const saturation = category === 'other' ? 18 : 66;
  const warmOrGreen = category === 'social' || category === 'science' || category === 'information';
  const [light, dark] = warmOrGreen ? [36, 50] : [47, 66];
  // The second four of a family take the same hues, further from the page's own lightness.
  const further = shade >= 4 ? 11 : 0;
  const lightness = scheme === 'dark' ? dark + 2 * further : light - further;
  return `hsl(${HUES[category][shade % 4]}, ${saturation}%, ${lightness}%)`;
}
