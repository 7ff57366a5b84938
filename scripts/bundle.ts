import { buildBundle } from './buildBundle'
import { PHONE_PLATFORMS } from './runCommand'

for (const platform of PHONE_PLATFORMS) {
  console.log(`${platform}: ${buildBundle(platform).toFixed(2)} MB of Hermes bytecode`)
}
