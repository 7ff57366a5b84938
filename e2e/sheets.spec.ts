import type { AppDriver } from './support/appDriver'
import { expect, test } from './support/fixtures'

async function openCountrySheet(app: AppDriver) {
  await app.open()
  await app.getButton(/^Country/).click()
  return app.page.getByRole('dialog')
}

async function dragTitleDown({ page }: AppDriver, distance: number) {
  const title = page.getByRole('dialog').getByRole('heading')
  await title.hover()
  const { x, y, width, height } = (await title.boundingBox())!
  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 })
  // A drag that ends at speed closes the sheet at any distance.
  await page.waitForTimeout(300)
  await page.mouse.up()
}

test('a long drag closes a sheet', async ({ app }) => {
  const sheet = await openCountrySheet(app)

  await dragTitleDown(app, 200)

  await expect(sheet).toBeHidden()
})

test('a sheet returns after a short drag', async ({ app }) => {
  const title = (await openCountrySheet(app)).getByRole('heading')
  await title.hover()
  const initialBox = await title.boundingBox()

  await dragTitleDown(app, 50)

  await expect.poll(() => title.boundingBox()).toEqual(initialBox)
})

test('a long list of options opens at the selected one', async ({ app }) => {
  const sheet = await openCountrySheet(app)

  await expect(sheet.getByRole('radio', { name: /^United States/, checked: true })).toBeInViewport()
})
