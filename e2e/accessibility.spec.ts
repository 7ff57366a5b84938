import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { SCENES } from './scenes'
import { findControlFaults } from './support/findControlFaults'
import { expect, test } from './support/fixtures'

const FAILING_IMPACTS = ['serious', 'critical']

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`)
    )
}

// Without transitions, colours and positions are final when a scene resolves.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

for (const scene of SCENES) {
  test(`${scene.name} is accessible`, async ({ app, page }) => {
    await scene.show(app)

    expect.soft(await findControlFaults(page)).toEqual([])
    expect(await findAxeViolations(page)).toEqual([])
  })
}

test('the control check reports a missing role, label and state, and a small target', async ({
  page,
}) => {
  await page.setContent(`
    <div tabindex="0" aria-label="Play" style="width: 48px; height: 48px"></div>
    <div role="switch" style="width: 48px; height: 47px">React</div>`)

  expect(await findControlFaults(page)).toEqual([
    'element "Play" has no control role',
    'switch "React" has no label',
    'switch "React" has no aria-checked',
    'switch "React" is 48 × 47 dp',
  ])
})
