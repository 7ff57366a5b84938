import { existsSync, readdirSync, readFileSync } from 'node:fs'

import plist from '@expo/plist'

import { getBaseLanguage, LOCALES } from '@/i18n/locale'

import { version } from '../../package.json'

function readText(path: string) {
  return readFileSync(path, 'utf8')
}

function parsePlist(name: string) {
  return plist.parse(readText(`ios/Earshot/${name}`)) as Record<string, unknown>
}

const info = parsePlist('Info.plist')
const project = readText('ios/Earshot.xcodeproj/project.pbxproj')
const fontFiles = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'))

test('audio and fetch can run in the background', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'fetch'])
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch'])
})

test('only local addresses are exempt from TLS', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  })
})

test('every font is registered', () => {
  expect(new Set(info.UIAppFonts as string[])).toEqual(new Set(fontFiles))
})

test.each([
  ...fontFiles,
  `${String(info.UILaunchStoryboardName)}.storyboard`,
  'DefaultArtwork.png',
  'InfoPlist.xcstrings',
  'PrivacyInfo.xcprivacy',
])('%s exists and is copied into the app', (name) => {
  const path = new RegExp(`path = "?([^;"]*/${name})`).exec(project)?.[1]

  expect(existsSync(`ios/${path}`)).toBe(true)
  expect(project).toContain(`/* ${name} in Resources */,`)
})

test('every interface language is declared and has the permission text', () => {
  const { strings } = JSON.parse(readText('ios/Earshot/InfoPlist.xcstrings')) as {
    strings: { NSMicrophoneUsageDescription: { localizations: object } }
  }
  const languages = info.CFBundleLocalizations as string[]

  expect(new Set(languages.map(getBaseLanguage))).toEqual(new Set(LOCALES))
  expect(new Set(Object.keys(strings.NSMicrophoneUsageDescription.localizations))).toEqual(
    new Set(languages)
  )
})

test('the privacy manifest covers the APIs of React Native and file-access', () => {
  const manifest = parsePlist('PrivacyInfo.xcprivacy')
  const entries = manifest.NSPrivacyAccessedAPITypes as { NSPrivacyAccessedAPIType: string }[]

  expect(entries.map((entry) => entry.NSPrivacyAccessedAPIType)).toEqual(
    ['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace'].map(
      (category) => `NSPrivacyAccessedAPICategory${category}`
    )
  )
})

test('both build configurations have the version of package.json', () => {
  expect(project.match(/MARKETING_VERSION = .*;/g)).toEqual([
    `MARKETING_VERSION = ${version};`,
    `MARKETING_VERSION = ${version};`,
  ])
})

test.each(['DISABLE_AUDIOAPI_FFMPEG', 'DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'])(
  'the variable %s, which audio-api reads, is set',
  (name) => {
    expect(readText('node_modules/react-native-audio-api/RNAudioAPI.podspec')).toContain(
      `ENV['${name}']`
    )
    expect(readText('ios/Podfile')).toContain(`ENV['${name}'] = '1'`)
  }
)
