import { isDeepStrictEqual } from 'node:util';

// The oracle. It uses none of the app's merge code and reads no stamp: it knows only what each student action saw,
// what it wrote, and when it truly happened.

export interface Version {
  readonly deleted: boolean;
  readonly data: Readonly<Record<string, unknown>>;
}

export interface Edit {
  readonly key: string;
  readonly wrote: Version;
  /** What the device showed when the edit was made. */
  readonly over: Version | undefined;
  /** The true time lies between these. They differ while a device cannot know how wrong its clock is. */
  readonly earliest: number;
  latest: number;
}

/** A stamp must exceed the one that it replaces, which a corrected clock may have set a request's length ahead. */
const SLACK_MS = 50;

const same = (a: Version | undefined, b: Version | undefined) =>
  a?.deleted === b?.deleted && isDeepStrictEqual(a?.data, b?.data);

export class Ledger {
  private readonly edits = new Map<string, Edit[]>();
  private readonly offered = new Map<string, Version[]>();
  /** Records that the server is bound to reject. */
  readonly invalid = new Set<string>();

  edited(edit: Edit) {
    this.edits.set(edit.key, [...(this.edits.get(edit.key) ?? []), edit]);
  }

  /** A version that a device offered for restoring. */
  offer(key: string, version: Version) {
    this.offered.set(key, [...(this.offered.get(key) ?? []), version]);
  }

  /** Everything that is wrong with these as the account's final records. */
  faults(final: ReadonlyMap<string, Version>): string[] {
    const faults = [...final.keys()].filter((key) => !this.edits.has(key)).map((key) => `doubled: ${key}`);
    for (const [key, edits] of this.edits) {
      const winners = edits.filter(({ wrote }) => same(wrote, final.get(key)));
      if (winners.length === 0) {
        faults.push(`lost: ${key} is ${JSON.stringify(final.get(key))}, which nobody wrote`);
        continue;
      }
      const wonBy = Math.max(...winners.map(({ latest }) => latest));
      for (const edit of edits.filter((each) => !winners.includes(each))) {
        const said = `${key} ${JSON.stringify(edit.wrote)}`;
        if (edit.earliest > wonBy + SLACK_MS) faults.push(`lost to an earlier edit: ${said}`);
        const overwritten = edits.some(({ over }) => same(over, edit.wrote));
        const restorable = this.offered.get(key)?.some((version) => same(version, edit.wrote));
        if (!edit.wrote.deleted && !overwritten && !restorable) faults.push(`lost unseen, with no Restore: ${said}`);
      }
      // Deletes of one version look alike, so only a live winner can be told from the versions that it replaced.
      if (!final.get(key)?.deleted && edits.some(({ over }) => same(over, final.get(key)))) {
        faults.push(`went back to a version that was edited: ${key}`);
      }
    }
    return faults;
  }
}
