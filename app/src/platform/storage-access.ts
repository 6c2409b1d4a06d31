import { create } from 'zustand';

export type StorageAccess = 'asking' | 'granted' | 'otherTab' | 'insecure' | 'denied';

/** A phone runs one copy of the app, which always has its storage. */
export const useStorageAccess = create<StorageAccess>(() => 'granted');

export function takeStorageFromOtherTab(): void {}
