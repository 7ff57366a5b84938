import { parseArgs } from 'node:util'

import { createCloudFakes } from './createCloudFakes'
import { serveCloudFakes } from './serveCloudFakes'
import { AZURE_TEST_KEY, AZURE_TEST_REGION, GOOGLE_TEST_KEY } from './testKeys'

const { values } = parseArgs({ options: { port: { type: 'string', default: '0' } } })
const fakes = createCloudFakes({ getMonotonicMs: () => performance.now() })

void serveCloudFakes(fakes, Number(values.port)).then(({ url }) => {
  console.log(`Cloud voice fakes: ${url}`)
  console.log(`  Google key: ${GOOGLE_TEST_KEY}`)
  console.log(`  Azure key: ${AZURE_TEST_KEY}, region ${AZURE_TEST_REGION}`)
})
