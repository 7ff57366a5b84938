export const FILE_DIRECTORIES = ['audio', 'avatars'] as const
export type FileDirectory = (typeof FILE_DIRECTORIES)[number]

export interface StoredFile {
  name: string
  sizeBytes: number
  modifiedAtMs: number
}

/** Cached files. The system can delete any of them when the phone runs out of space. */
export interface FileStore {
  list(directory: FileDirectory): Promise<StoredFile[]>
  /** Resolves to null if the file does not exist. */
  read(directory: FileDirectory, name: string): Promise<Uint8Array | null>
  /** Resolves to a URI that `Image` can load, or to null if the file does not exist. */
  getUri(directory: FileDirectory, name: string): Promise<string | null>
  write(directory: FileDirectory, name: string, bytes: Uint8Array): Promise<void>
  remove(directory: FileDirectory, name: string): Promise<void>
  clear(directory: FileDirectory): Promise<void>
}
