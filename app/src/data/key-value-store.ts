/** Small values that belong to the device and not to an account's database. */
export interface KeyValueStore {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): Promise<void>;
}
