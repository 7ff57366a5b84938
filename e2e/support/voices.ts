import type { CloudEngineId } from '@/features/voices/types'
import type { ProfileForm } from '@/features/voices/voiceProfile'

import { TEST_CREDENTIALS } from '../../dev/cloudFakes/testKeys'
import type { AppDriver } from './appDriver'

export async function openVoices(app: AppDriver) {
  await app.openTab('Settings')
  await app.getButton(/^Voice,/).click()
}

export async function openNewVoice(app: AppDriver) {
  await openVoices(app)
  await app.getButton('New voice').click()
}

export function selectRadio({ page }: AppDriver, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click()
}

/** Stores a key as working, without a check. */
export function storeKey(app: AppDriver, engine: CloudEngineId, apiKey?: string) {
  const credentials = TEST_CREDENTIALS[engine]
  const key = { ...credentials, apiKey: apiKey ?? credentials.apiKey, valid: true }
  return app.evaluate(
    ({ services }, stored) => services.providerKeys.save(stored.engine, stored.key),
    { engine, key }
  )
}

export function addActiveProfile(app: AppDriver, changes: Partial<ProfileForm>) {
  return app.evaluate(({ services: { profiles } }, form) => {
    profiles.activate(profiles.create({ ...profiles.getDefaultForm(), ...form }))
  }, changes)
}
