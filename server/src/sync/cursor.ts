/** A place in an account's history, and the newest commit when it was handed out, which vouches for that history. */
export interface Cursor {
  readonly position: number;
  readonly seq: number;
  readonly tag: string;
}

export const formatCursor = ({ position, seq, tag }: Cursor): string => `${position}-${seq}-${tag}`;

export function parseCursor(text: string): Cursor | null {
  const [, position, seq, tag] = /^(\d{1,15})-(\d{1,15})-([0-9a-f]{12})$/.exec(text) ?? [];
  return tag && Number(position) <= Number(seq) ? { position: Number(position), seq: Number(seq), tag } : null;
}
