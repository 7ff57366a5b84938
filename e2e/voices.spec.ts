import { TEST_CREDENTIALS } from '../dev/cloudFakes/testKeys'
import type { AppDriver } from './support/appDriver'
import { WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { addActiveProfile, openNewVoice, openVoices, selectRadio, storeKey } from './support/voices'

const SAMPLE = 'This is how your posts will sound.'
const PROVIDERS = [
  {
    engine: 'cloudA',
    name: 'Google',
    refusal: 'Google refused your key.',
    expectedRequest: /"name":"en-US-Wavenet-F".*"speakingRate":1.5,"pitch":1.8/,
  },
  {
    engine: 'cloudB',
    name: 'Azure',
    refusal: 'Azure refused your key or its region.',
    expectedRequest: /name="en-US-JennyNeural"><prosody rate="1.5" pitch="\+11%">/,
  },
] as const

function countPlayedClips(app: AppDriver) {
  return app.evaluate(({ platform }) => platform.audioPlayback.playbacks.length)
}

async function enterKey(app: AppDriver, apiKey: string, region: string | null) {
  await app.page.getByRole('textbox', { name: 'API key' }).fill(apiKey)
  if (region) await app.page.getByRole('textbox', { name: 'Region' }).fill(region)
  await app.getButton('Check and save').click()
}

/** Fills in a female voice at speed 1.5 and pitch +3. */
async function fillProfile(app: AppDriver) {
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Commute')
  await selectRadio(app, 'Female')
  await app.getButton('Increase: Speed').click({ clickCount: 10, delay: 50 })
  await app.getButton('Increase: Pitch').click({ clickCount: 3, delay: 50 })
}

async function saveAndExpectAfterRestart(app: AppDriver, engineName: string) {
  await app.getButton('Save').click()
  await expect(app.getButton('New voice')).toBeVisible()
  await app.restart()
  await openVoices(app)
  await expect(app.page.getByRole('radio', { name: /^Commute/ })).toBeChecked()
  await app.page.getByLabel('More options for Commute').click()
  await app.getButton('Edit').click()
  await expect(app.page.getByRole('radio', { name: engineName, exact: true })).toBeChecked()
  await expect(app.page.getByRole('radio', { name: 'Female' })).toBeChecked()
  const getSlider = (name: string) => app.page.getByRole('slider', { name })
  await expect(getSlider('Speed')).toHaveAttribute('aria-valuetext', '1.5 times normal speed')
  await expect(getSlider('Pitch')).toHaveAttribute('aria-valuetext', '+3')
}

for (const { engine, name, refusal, expectedRequest } of PROVIDERS) {
  const { apiKey, region } = TEST_CREDENTIALS[engine]

  test(`acceptance 8: with a bad ${name} key, the device voice speaks and a banner explains`, async ({
    app,
    page,
  }) => {
    await app.openWithSources([WORLD_BRIEFING.title])
    await openNewVoice(app)
    await page.getByRole('textbox', { name: 'Name' }).fill('Cloud')
    await selectRadio(app, name)
    await app.getButton(/^API key/).click()
    await enterKey(app, 'bad-key', region)
    await expect(page.getByText(refusal, { exact: true }).first()).toBeVisible()
    await app.getButton('Back').click()
    await app.getButton('Save').click()
    await expect(app.getButton('New voice')).toBeVisible()
    await app.getButton('Back').click()

    await app.openTab('Listen')
    await app.getButton('Play').click()
    await expect(page.getByText(`${refusal} Using the phone’s voice instead.`)).toBeVisible()
    await expect
      .poll(() => app.getSpokenTexts())
      .toContainEqual(expect.stringContaining('Forty coastal cities'))
    expect(await countPlayedClips(app)).toBe(0)
  })

  test(`the ${name} key that was revoked after its check is shown as refused`, async ({
    app,
    page,
  }) => {
    await app.openWithSources([WORLD_BRIEFING.title])
    await storeKey(app, engine, 'revoked-key')
    await addActiveProfile(app, { engine })
    await app.getButton('Play').click()
    await app.getButton('Check the key').click()
    await expect(page.getByText(refusal, { exact: true }).first()).toBeVisible()
  })

  test(`acceptance 9: a profile on ${name} is tested with its settings and survives a restart`, async ({
    app,
    page,
  }) => {
    await app.openWithSources([WORLD_BRIEFING.title])
    await openNewVoice(app)
    await selectRadio(app, name)
    await app.getButton(/^API key/).click()
    await enterKey(app, ` ${apiKey} `, region && 'West Europe')
    await expect(app.getButton('API key, Working')).toBeVisible()
    await fillProfile(app)

    const request = page.waitForRequest((sent) => sent.postData()?.includes(SAMPLE) ?? false)
    await app.getButton('Test').click()
    expect((await request).postData()).toMatch(expectedRequest)
    await expect.poll(() => countPlayedClips(app)).toBe(1)
    await saveAndExpectAfterRestart(app, name)
  })
}

test('acceptance 9: a device profile is tested with its settings and survives a restart', async ({
  app,
}) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await openNewVoice(app)
  await fillProfile(app)
  await app.getButton('Test').click()
  await expect
    .poll(() => app.evaluate(({ platform }) => platform.deviceSpeech.utterances))
    .toMatchObject([{ text: SAMPLE, voiceId: 'en-US.Samantha', rate: 1.5, pitch: 3 }])
  await saveAndExpectAfterRestart(app, 'This phone')
})

test('two taps on the Player change the speed, and two the voice', async ({ app }) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await storeKey(app, 'cloudA')
  await addActiveProfile(app, { name: 'Cloud', engine: 'cloudA' })
  await app.getButton('Play').click()
  await expect.poll(() => countPlayedClips(app)).toBeGreaterThan(0)

  await app.getButton('Voice: Cloud').click()
  await selectRadio(app, /^Phone voice/)
  await app.getButton(/^Speed:/).click()
  await selectRadio(app, '1.5 times normal speed')
  await expect
    .poll(() => app.evaluate(({ platform }) => platform.deviceSpeech.utterances.at(-1)?.rate))
    .toBe(1.5)
})

test('leaving the editor with unsaved changes asks first', async ({ app, page }) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await openNewVoice(app)
  await selectRadio(app, 'Male')
  await app.getButton('Back').click()
  await app.getButton('Keep editing').click()
  await expect(page.getByRole('radio', { name: 'Male', exact: true })).toBeChecked()
})

test('the pitch slider follows a drag to its end and a tap on its centre', async ({
  app,
  page,
}) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await openNewVoice(app)
  const slider = page.getByRole('slider', { name: 'Pitch' })
  const { x, y, width, height } = (await slider.boundingBox())!

  await page.mouse.move(x + width / 2, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width, y + height / 2, { steps: 5 })
  await page.mouse.up()
  await expect(slider).toHaveAttribute('aria-valuetext', '+10')

  await slider.click()
  await expect(slider).toHaveAttribute('aria-valuetext', '0')
})

test('a cloud voice without a key offers to add one', async ({ app, page }) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await addActiveProfile(app, { engine: 'cloudA' })
  await app.getButton('Play').click()
  await app.getButton('Add a key').click()
  await expect(page.getByRole('heading', { name: 'Google key' })).toBeVisible()
})
