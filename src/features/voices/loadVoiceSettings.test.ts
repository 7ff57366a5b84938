import { createTestContext } from '../../../test/createTestContext'
import { loadVoiceSettings } from './loadVoiceSettings'
import { createKeyFormSchema } from './providerKey'

const KEY = { apiKey: 'secret-key', region: null, valid: true }

async function loadSettings() {
  const { appContext, platform } = await createTestContext()
  const settings = await loadVoiceSettings(appContext)
  return {
    ...settings,
    platform,
    appSettings: appContext.appSettings,
    createProfile: (name: string) =>
      settings.profiles.create({ ...settings.profiles.getDefaultForm(), name }),
    listNames: () => settings.profiles.state.getState().profiles.map(({ name }) => name),
    async reload() {
      await appContext.storage.flush()
      return loadVoiceSettings((await createTestContext(platform)).appContext)
    },
  }
}

describe('profiles', () => {
  test('the first run has one active device profile in the phone’s language', async () => {
    const { profiles } = await loadSettings()
    expect(profiles.state.getState().profiles).toMatchObject([
      { name: 'Phone voice', engine: 'device', language: 'en-US', isActive: true },
    ])
  })

  test('survive a restart in order, with the active one', async () => {
    const { profiles, createProfile, reload } = await loadSettings()
    profiles.activate(createProfile('Commute'))
    createProfile('Kitchen')
    expect((await reload()).profiles.state.getState()).toEqual(profiles.state.getState())
  })

  test('only the default name follows the interface language', async () => {
    const { appSettings, createProfile, listNames } = await loadSettings()
    createProfile('Commute')
    appSettings.setState({ locale: 'ja' })
    expect(listNames()).toEqual(['端末の音声', 'Commute'])
  })

  test('deleting the active one activates the first', async () => {
    const { profiles, createProfile } = await loadSettings()
    const id = createProfile('Commute')
    profiles.activate(id)
    profiles.remove(id)
    expect(profiles.getActive().name).toBe('Phone voice')
  })

  test('the only one cannot be deleted', async () => {
    const { profiles } = await loadSettings()
    const profile = profiles.getActive()
    profiles.remove(profile.id)
    expect(profiles.getActive()).toBe(profile)
  })

  test('a copy gets an unused name within the length limit', async () => {
    const { profiles, listNames } = await loadSettings()
    profiles.update(profiles.getActive().id, { name: 'x'.repeat(30) })
    profiles.duplicate(profiles.getActive())
    profiles.duplicate(profiles.getActive())
    expect(listNames().slice(1)).toEqual([`${'x'.repeat(28)} 2`, `${'x'.repeat(28)} 3`])
  })
})

describe('provider keys', () => {
  test('survive a restart without entering ordinary storage', async () => {
    const { providerKeys, platform, reload } = await loadSettings()
    await providerKeys.save('cloudA', KEY)
    expect((await reload()).providerKeys.state.getState().cloudA).toEqual(KEY)
    const records = await platform.keyValueStore.getMany(await platform.keyValueStore.getAllKeys())
    expect(JSON.stringify(records)).not.toContain(KEY.apiKey)
  })

  test('a late refusal of a replaced key leaves the new key valid', async () => {
    const { providerKeys } = await loadSettings()
    await providerKeys.save('cloudA', KEY)
    await providerKeys.save('cloudA', { ...KEY, apiKey: 'new-key' })
    providerKeys.markRefused('cloudA', KEY)
    expect(providerKeys.state.getState().cloudA?.valid).toBe(true)
  })

  test('pasted input is cleaned', () => {
    const form = { apiKey: ' abc123\n', region: ' West Europe ' }
    expect(createKeyFormSchema('cloudB').parse(form)).toEqual({
      apiKey: 'abc123',
      region: 'westeurope',
    })
  })

  test.each([
    { apiKey: 'two words', region: 'westus' },
    { apiKey: 'ключ', region: 'westus' },
    { apiKey: 'abc', region: 'example.invalid/x?' },
    { apiKey: 'abc', region: '' },
  ])('%j is rejected', (form) => {
    expect(createKeyFormSchema('cloudB').safeParse(form).success).toBe(false)
  })
})

test('a reset leaves what a first run has', async () => {
  const settings = await loadSettings()
  settings.createProfile('Commute')
  settings.characterUsage.add('cloudA', 10)
  await settings.providerKeys.save('cloudA', KEY)
  await settings.resetVoiceSettings()

  const { profiles, providerKeys, characterUsage } = await settings.reload()
  expect(profiles.state.getState().profiles).toHaveLength(1)
  expect(providerKeys.state.getState()).toEqual({ cloudA: null, cloudB: null })
  expect(characterUsage.getCount('cloudA')).toBe(0)
})
