import { expect } from '@playwright/test'

import type { AppDriver } from './appDriver'

export function getField({ page }: AppDriver, label: string) {
  return page.getByRole('textbox', { name: label, exact: true })
}

export function getSourceSwitch({ page }: AppDriver, title: string) {
  return page.getByRole('switch', { name: new RegExp(`^${title},`) })
}

export async function submitPhone(app: AppDriver, phone = app.login.phone) {
  await getField(app, 'Phone number').fill(phone)
  await app.getButton('Send code').click()
}

/** The code step submits a complete code by itself. */
export async function enterCode(app: AppDriver, code = app.login.loginCode) {
  await getField(app, 'Login code').fill(code)
}

export async function signIn(app: AppDriver) {
  await submitPhone(app)
  await enterCode(app)
  await expect(app.getTab('Sources')).toBeVisible()
}
