import { expect, test } from './support/fixtures'
import { getSourceSwitch } from './support/signIn'

test('the space bar toggles a source', async ({ app }) => {
  await app.openSignedIn()
  await getSourceSwitch(app, 'Tech Daily').press('Space')
  await expect(getSourceSwitch(app, 'Tech Daily')).toBeChecked()
})

test("the Tab key goes from the Player's last control to the tabs", async ({ app }) => {
  await app.openWithSources(['Tech Daily'])
  await app.getButton(/^Mode: /).press('Tab')
  await expect(app.getTab('Listen')).toBeFocused()
})
