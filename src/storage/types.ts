import type { ZodType } from 'zod'

/**
 * JSON records under one key prefix.
 *
 * `set` and `remove` return at once and reads see their effect. All `set` calls of one synchronous
 * run reach the disk in one transaction, across scopes; removals follow in a second one. A failed
 * write is retried until it succeeds.
 */
export interface StorageScope {
  /** Resolves to undefined if the record is missing or invalid. An invalid one is set aside. */
  get<Value>(key: string, schema: ZodType<Value>): Promise<Value | undefined>
  /** Resolves to the valid records, in the order of `keys`. */
  getMany<Value>(keys: readonly string[], schema: ZodType<Value>): Promise<Map<string, Value>>
  /** Resolves to the valid records under `prefix`, in no particular order. It calls `listKeys`. */
  listValues<Value>(prefix: string, schema: ZodType<Value>): Promise<Value[]>
  /** Scans every key of the store; keep it out of code that runs during playback. */
  listKeys(prefix: string): Promise<string[]>
  set(key: string, value: unknown): void
  remove(key: string): void
  /** Resolves when every change so far is on disk. */
  flush(): Promise<void>
}
