/** Runs the steps of the phone builds that need no mobile SDK: autolinking and codegen. */
import { readdirSync, readFileSync, rmSync } from 'node:fs'

import { PHONE_PLATFORMS, runReactNativeCli, type PhonePlatform } from './runCommand'

const OUTPUT_DIRECTORY = 'build/codegen'

interface NativeLibrary {
  name: string
  root: string
  platforms: Record<PhonePlatform, object | null>
}

interface AutolinkingConfig {
  project: Record<PhonePlatform, object | null>
  dependencies: Record<string, NativeLibrary>
}

function checkAutolinking(config: AutolinkingConfig, platform: PhonePlatform): void {
  if (!config.project[platform]) throw new Error(`Autolinking found no ${platform} project`)
  for (const { name, platforms } of Object.values(config.dependencies)) {
    if (!platforms[platform]) throw new Error(`${name} is not linked on ${platform}`)
  }
}

function getSpecName({ root }: NativeLibrary): string | undefined {
  const manifest = JSON.parse(readFileSync(`${root}/package.json`, 'utf8')) as {
    codegenConfig?: { name: string; includesGeneratedCode?: boolean }
  }
  return manifest.codegenConfig?.includesGeneratedCode ? undefined : manifest.codegenConfig?.name
}

function checkCodegen(specNames: string[], platform: PhonePlatform): void {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`
  rmSync(outputDirectory, { recursive: true, force: true })
  runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`])

  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
  for (const specName of specNames) {
    if (!paths.some((path) => path.includes(specName))) {
      throw new Error(`Codegen wrote nothing for ${specName} on ${platform}`)
    }
  }
}

const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig
const libraries = Object.values(config.dependencies)
const specNames = libraries.flatMap((library) => getSpecName(library) ?? [])

for (const platform of PHONE_PLATFORMS) {
  checkAutolinking(config, platform)
  checkCodegen(specNames, platform)
  console.log(
    `${platform}: ${libraries.length} libraries linked, ${specNames.length} specs generated`
  )
}
