import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { BRAND_MARK_PATH } from './BrandMark'

test('the component draws the same path as the source of the app icons', () => {
  expect(readFileSync(join(__dirname, 'brandMark.svg'), 'utf8')).toContain(`d="${BRAND_MARK_PATH}"`)
})
