import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export type ShareOutcome = 'handedOver' | 'downloaded';

/** Hands a PNG of `view`, which holds one SVG drawing, to the system's share sheet. */
export async function shareDrawing(view: View, fileName: string): Promise<ShareOutcome> {
  // The file is not released afterwards: on Android the receiving app may still be reading it when the sheet closes.
  // view-shot clears its files when the app ends, and iOS clears its temporary folder.
  // Without `useRenderInContext`, iOS gives a blank image of a tall view and reports success.
  const file = await captureRef(view, { format: 'png', result: 'tmpfile', fileName, useRenderInContext: true });
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' });
  return 'handedOver';
}
