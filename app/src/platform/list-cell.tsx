import type { ReactElement } from 'react';
import type { CellRendererProps } from 'react-native';

/** A FlatList's `CellRendererComponent`. On a phone the list's own will do. */
export const ListCell: (<T>(props: CellRendererProps<T>) => ReactElement) | undefined = undefined;
