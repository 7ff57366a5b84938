/**
 * Android 11 and earlier limit a transaction to 999 keys. There, a larger call is applied in
 * order, 999 keys at a time.
 */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>
  getMany(keys: string[]): Promise<Record<string, string | null>>
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>
  /** Removes all keys or none. */
  removeMany(keys: string[]): Promise<void>
}
