import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { relative, sep } from 'node:path'

import { runCommand, runReactNativeCli, type PhonePlatform } from './runCommand'

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'scripts', 'test']
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}

/** Builds the release bundle into build/<platform>/ and returns its bytecode's size in MB. */
export function buildBundle(platform: PhonePlatform): number {
  const outputDirectory = `build/${platform}`
  const bundlePath = `${outputDirectory}/index.bundle`
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${bundlePath}.hbc`
  mkdirSync(outputDirectory, { recursive: true })

  // The options of Gradle's and Xcode's release builds, which leave minification to Hermes.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ])
  checkSources(sourceMapPath)

  runCommand(`node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ])
  return statSync(bytecodePath).size / 1e6
}

function checkSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  const developmentSources = sources
    .map((source) => relative('.', source))
    .filter((source) => DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + sep)))
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`)
  }
}
