import type { AppDriver } from './appDriver'

export async function openReadingRules(app: AppDriver) {
  await app.openTab('Settings')
  await app.getButton(/^Reading rules/).click()
}

export async function muteWords(app: AppDriver, input: string) {
  await app.getButton('Mute a word').click()
  await app.page.getByRole('textbox', { name: 'Word or phrase' }).fill(input)
  await app.getButton('Add').click()
}

export async function fillPronunciation(app: AppDriver, written: string, spoken: string) {
  await app.getButton('Add a pronunciation').click()
  await app.page.getByRole('textbox', { name: 'Written as' }).fill(written)
  await app.page.getByRole('textbox', { name: 'Say it as' }).fill(spoken)
}
