import { TEST_CREDENTIALS } from '../../../../dev/cloudFakes/testKeys'
import { createVoiceHarness } from '../../../../test/createVoiceHarness'

describe.each(['cloudA', 'cloudB'] as const)('checking a %s key', (engine) => {
  const credentials = TEST_CREDENTIALS[engine]
  const badCredentials = { ...credentials, apiKey: 'bad' }

  test('stores a working key and the provider’s voices', async () => {
    const { cloudClient, clock, providerKeys, voiceCatalog } = await createVoiceHarness()
    await clock.waitFor(cloudClient.checkKey(engine, credentials))
    expect(providerKeys.state.getState()[engine]).toEqual({ ...credentials, valid: true })
    expect(voiceCatalog.state.getState()[engine].map(({ language }) => language)).toContain('de-DE')
  })

  test('stores a refused key as invalid', async () => {
    const { cloudClient, clock, providerKeys } = await createVoiceHarness()
    await expect(clock.waitFor(cloudClient.checkKey(engine, badCredentials))).rejects.toThrow()
    expect(providerKeys.state.getState()[engine]).toEqual({ ...badCredentials, valid: false })
  })

  test('keeps a working key when its replacement is refused', async () => {
    const { cloudClient, clock, providerKeys } = await createVoiceHarness({ engine })
    await expect(clock.waitFor(cloudClient.checkKey(engine, badCredentials))).rejects.toThrow()
    expect(providerKeys.state.getState()[engine]).toEqual({ ...credentials, valid: true })
  })

  test.each(['empty200', 'hang'] as const)('stores nothing after fault %s', async (fault) => {
    const { cloudClient, clock, providerKeys, fakes } = await createVoiceHarness()
    fakes.fault = fault
    await expect(clock.waitFor(cloudClient.checkKey(engine, credentials))).rejects.toThrow()
    expect(providerKeys.state.getState()[engine]).toBeNull()
  })
})
