/** Secrets in the device keystore, readable while the screen is locked. */
export interface SecureStore {
  get(name: string): Promise<string | null>
  set(name: string, secret: string): Promise<void>
  remove(name: string): Promise<void>
  clear(): Promise<void>
}
