import type { KeyValueStore } from '@/platform/keyValueStore'
import type { Platform } from '@/platform/platform'

const FORMAT_VERSION_KEY = 'formatVersion'

/** Returns the records to write. They are stored with the new version, in one transaction. */
export type Migration = (store: KeyValueStore) => Promise<Record<string, string>>

/** The migration at index N upgrades format version N + 1. Append only. */
export const MIGRATIONS: readonly Migration[] = []

export async function migrateStore(
  { keyValueStore, secureStore }: Pick<Platform, 'keyValueStore' | 'secureStore'>,
  migrations: readonly Migration[]
): Promise<void> {
  const currentVersion = migrations.length + 1
  const storedText = (await keyValueStore.getMany([FORMAT_VERSION_KEY]))[FORMAT_VERSION_KEY]

  if (!storedText) {
    // iOS keeps keychain items after an uninstall; a new installation must not inherit them.
    await secureStore.clear()
    await keyValueStore.setMany({ [FORMAT_VERSION_KEY]: String(currentVersion) })
    return
  }

  let version = Number(storedText)
  if (!(version <= currentVersion)) {
    throw new Error(`Store format ${storedText} is newer than supported format ${currentVersion}`)
  }
  for (const migrate of migrations.slice(version - 1)) {
    const records = await migrate(keyValueStore)
    await keyValueStore.setMany({ ...records, [FORMAT_VERSION_KEY]: String(++version) })
  }
}
