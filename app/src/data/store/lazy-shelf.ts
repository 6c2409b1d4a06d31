import type { Shelf } from '@grade/domain/records/library';
import type { Score } from '@grade/domain/records/select';

/** One result's scores, parsed when first read. Scores are nine records in ten, and Home needs one result's. */
export class LazyShelf implements Shelf<'score'> {
  private source: string | Map<string, Score>;

  constructor(json: string) {
    this.source = json;
  }

  private get scores(): Map<string, Score> {
    if (typeof this.source === 'string') {
      this.source = new Map((JSON.parse(this.source) as Score[]).map((score) => [score.id, score]));
    }
    return this.source;
  }

  get size(): number {
    return this.scores.size;
  }
  get(id: string): Score | undefined {
    return this.scores.get(id);
  }
  has(id: string): boolean {
    return this.scores.has(id);
  }
  forEach(visit: (score: Score, id: string, shelf: Shelf<'score'>) => void): void {
    this.scores.forEach(visit);
  }
  keys(): MapIterator<string> {
    return this.scores.keys();
  }
  values(): MapIterator<Score> {
    return this.scores.values();
  }
  entries(): MapIterator<[string, Score]> {
    return this.scores.entries();
  }
  [Symbol.iterator](): MapIterator<[string, Score]> {
    return this.scores.entries();
  }
}
