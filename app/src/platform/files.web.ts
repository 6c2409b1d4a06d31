import { getDocumentAsync } from 'expo-document-picker';
import { download } from './download.web';
import type { FileKind, PickedFile } from './files';

const TYPES = { csv: 'text/csv', json: 'application/json' } as const;

export async function readChosenFile<T>(read: (file: PickedFile) => Promise<T>): Promise<T | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return read({ name: file.name, size: file.size, bytes, text: () => file.text() });
}

export async function saveTextFile(name: string, kind: FileKind, text: string): Promise<void> {
  download(new File([text], `${name}.${kind}`, { type: TYPES[kind] }));
}
