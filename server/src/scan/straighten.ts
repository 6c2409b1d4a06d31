import { type Box, boxAt, grow, heightOf, type Mapping, rotate, union, widthOf } from './geometry';
import type { GrayImage } from './image/gray-image';
import { flattenPage } from './layout/flatten-page';
import { mendBoxes } from './layout/mend-boxes';
import { splitStacks } from './layout/split-stacks';
import { findText, type Patch } from './ocr/find-text';
import type { PaddleModels } from './ocr/paddle-models';
import { type Crop, type TextReader, textReader } from './ocr/read-text';
import { median, quantile, sum } from './statistics';

export interface Page {
  /** Where text stands on the flattened page. */
  readonly boxes: readonly Box[];
  readonly toPhoto: Mapping;
}

const GLANCE_PIXELS = 500_000;
const LOOK_PIXELS = 1_300_000;
/** The height of a line at which the detector finds lone digits and keeps cells apart. */
const BEST_THICKNESS = 30;
/** Far more than the densest card holds. */
const MOST_PATCHES = 1200;

/** Glances at the photo to learn where its text is and which way is up, then looks closely at that part. */
export async function straighten(models: PaddleModels, photo: GrayImage): Promise<Page | undefined> {
  const whole = { left: 0, top: 0, right: photo.width, bottom: photo.height };
  const glance = await glanceAt(models, photo, whole);
  if (glance.length === 0) return undefined;

  const angle = await uprightAngle(textReader(models, photo), glance);
  const thickness = quantile(
    glance.map((patch) => patch.thickness),
    0.3,
  );
  const text = union(glance.map((patch) => boxOf(patch, angle)));
  const area = grow(text, 3 * thickness, 2 * thickness);
  const zoom = Math.min(BEST_THICKNESS / thickness, zoomToFill(area, LOOK_PIXELS));
  const patches = await findText(models, photo, (point) => rotate(point, angle), area, zoom);
  if (patches.length === 0 || patches.length > MOST_PATCHES) return undefined;

  const { boxes, toView } = flattenPage(patches);
  const toPhoto: Mapping = (point) => rotate(toView(point), angle);
  return { boxes: splitStacks(mendBoxes(boxes), photo, toPhoto), toPhoto };
}

/** A card far from the camera gets a second glance, since at first its columns pass for lines. */
async function glanceAt(models: PaddleModels, photo: GrayImage, area: Box): Promise<Patch[]> {
  const zoom = (box: Box): number => Math.min(2, zoomToFill(box, GLANCE_PIXELS));
  const patches = await findText(models, photo, (point) => point, area, zoom(area));
  const text = grow(union(patches.map(extentOf)), 40, 40);
  return patches.length > 0 && zoom(text) > 1.4 * zoom(area) ? glanceAt(models, photo, text) : patches;
}

const zoomToFill = (area: Box, pixels: number): number => Math.sqrt(pixels / (widthOf(area) * heightOf(area)));

const extentOf = ({ centre, angle, length }: Patch): Box =>
  boxAt(centre, length * Math.abs(Math.cos(angle)), length * Math.abs(Math.sin(angle)));

const boxOf = (patch: Patch, angle: number): Box => boxAt(rotate(patch.centre, -angle), patch.length, patch.thickness);

/** Reads a few lines each way round, since the lie of a line does not tell its start from its end. */
async function uprightAngle(read: TextReader, patches: readonly Patch[]): Promise<number> {
  const lines = patches.filter((patch) => patch.length > 1.8 * patch.thickness);
  // Doubling the angles makes a line and its reverse point the same way.
  const pull = (of: (angle: number) => number): number => sum(lines.map((line) => line.length * of(2 * line.angle)));
  const rough = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  const offOf = (line: Patch): number => Math.atan(Math.tan(line.angle - rough));
  const along = lines.filter((line) => Math.abs(offOf(line)) < 0.3);
  const samples = along
    .toSorted((a, b) => Math.abs(a.length / a.thickness - 4) - Math.abs(b.length / b.thickness - 4))
    .slice(0, 12);

  const legibility = async (some: readonly Patch[], turn: number): Promise<number> => {
    const crops = some.map((line): Crop => {
      const angle = rough + offOf(line) + turn;
      return { box: boxOf(line, angle), toImage: (point) => rotate(point, angle), quick: true };
    });
    return sum((await Promise.all(read(crops))).flatMap(({ letters }) => letters.map(({ chance }) => chance ** 4)));
  };
  let lead = 0;
  while (samples.length > 0 && Math.abs(lead) <= 8) {
    const some = samples.splice(0, 4);
    lead += (await legibility(some, 0)) - (await legibility(some, Math.PI));
  }
  return rough + median(along.map(offOf)) + (lead < 0 ? Math.PI : 0);
}
