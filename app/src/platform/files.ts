import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  readonly name: string;
  readonly size: number;
  bytes(): Promise<Uint8Array>;
  text(): Promise<string>;
}

export type FileKind = 'csv' | 'json';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
} as const;

/** Lets the student choose a file, and answers with what `read` makes of it. Null when they cancel. */
export async function readChosenFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | null> {
  // Any type may be chosen: providers disagree on the type of a CSV file, and a wrong file gets its own message.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return await read({ name: asset.name, size: copy.size, bytes: () => copy.bytes(), text: () => copy.text() });
  } finally {
    copy.delete();
  }
}

/** Hands a text file to the share sheet, which can also save it. */
export async function saveTextFile(name: string, kind: FileKind, text: string): Promise<void> {
  // On Android the receiving app may still be reading when the sheet closes, so a file stays until the next export.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, `${name}.${kind}`);
  file.write(text);
  await shareAsync(file.uri, TYPES[kind]);
}
