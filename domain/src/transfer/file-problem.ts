const MB = 1024 * 1024;
export const SHEET_BYTES_MAX = 20 * MB;
export const BACKUP_BYTES_MAX = 100 * MB;

/** Why a whole file was refused. The app words it. */
export type FileProblem =
  | { readonly code: 'empty' | 'workbook' | 'notText' | 'isBackup' | 'noHeadings' | 'notBackup' | 'newerBackup' }
  | { readonly code: 'tooLarge' | 'tooManyCells' | 'tooManySubjects'; readonly max: number }
  | { readonly code: 'brokenQuotes'; readonly row: number }
  | { readonly code: 'damagedBackup'; readonly where: string };

export class UnreadableFile extends Error {
  constructor(readonly problem: FileProblem) {
    super(`Unreadable file: ${JSON.stringify(problem)}`);
  }
}

/** Call it with a file's size before reading the file. */
export function checkSize(size: number, bytesMax: number): void {
  if (size > bytesMax) throw new UnreadableFile({ code: 'tooLarge', max: bytesMax / MB });
}
