import { existsSync, readdirSync, readFileSync } from 'node:fs'

import { XMLParser } from 'fast-xml-parser'

import { LOCALES } from '@/i18n/locale'

type Element = Record<string, string>
interface Manifest {
  'uses-permission': Element[]
  queries: { intent: { action: Element } }
  application: Element & { service: Element; activity: Element }
}

const RESOURCES = 'android/app/src/main/res'
const AUDIO_API = 'node_modules/react-native-audio-api/android/src/main'

function parseXml<Document>(path: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' })
  return parser.parse(readFileSync(path, 'utf8')) as Document
}

function readStringNames(path: string) {
  const { resources } = parseXml<{ resources: { string: Element[] } }>(path)
  return resources.string
    .filter((entry) => !entry.translatable)
    .map((entry) => entry.name)
    .sort()
}

const { manifest } = parseXml<{ manifest: Manifest }>('android/app/src/main/AndroidManifest.xml')

function findPermission(name: string) {
  return manifest['uses-permission'].find(
    (permission) => permission['android:name'] === `android.permission.${name}`
  )
}

test.each([
  ['INTERNET', 'the server'],
  ['ACCESS_NETWORK_STATE', 'NetInfo'],
  ['FOREGROUND_SERVICE', 'audio-api'],
  ['FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'audio-api'],
  ['POST_NOTIFICATIONS', 'Notifee'],
  ['RECEIVE_BOOT_COMPLETED', 'background-fetch'],
  ['VIBRATE', 'haptic-feedback'],
  ['WAKE_LOCK', 'background-timer'],
])('%s is declared for %s', (name) => {
  expect(findPermission(name)).toEqual({ 'android:name': `android.permission.${name}` })
})

test("the libraries' exact-alarm permission is removed", () => {
  expect(findPermission('SCHEDULE_EXACT_ALARM')).toMatchObject({ 'tools:node': 'remove' })
})

test('the private media service is a class that audio-api ships', () => {
  const { service } = manifest.application
  const classPath = service['android:name']!.replaceAll('.', '/')

  expect(existsSync(`${AUDIO_API}/java/${classPath}.kt`)).toBe(true)
  expect(service).toMatchObject({
    'android:exported': 'false',
    'android:foregroundServiceType': 'mediaPlayback',
  })
})

test('speech engines are visible to the app', () => {
  expect(manifest.queries.intent.action['android:name']).toBe('android.intent.action.TTS_SERVICE')
})

test('no data goes into a backup or a transfer to a new phone', () => {
  type Rules = Record<string, Record<string, { exclude: Element[] }>>
  const rules = parseXml<Rules>(`${RESOURCES}/xml/data_extraction_rules.xml`)

  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  })
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules['data-extraction-rules']?.[section]?.exclude.map(({ domain }) => domain)
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external'])
  }
})

test.each(LOCALES)("%s overrides every string of audio-api's notification", (locale) => {
  const directory = locale === 'en' ? 'values' : `values-${locale}`

  expect(readStringNames(`${RESOURCES}/${directory}/strings.xml`)).toEqual(
    readStringNames(`${AUDIO_API}/res/values/overridable.xml`)
  )
})

test.each([
  ['ic_notification', 'notifier.ts'],
  ['default_artwork', 'mediaControls.ts'],
])('the drawable %s, which %s loads by name, exists', (name, sourceFile) => {
  expect(readFileSync(`src/platform/native/${sourceFile}`, 'utf8')).toContain(`'${name}'`)
  expect(readdirSync(RESOURCES, { recursive: true })).toContainEqual(
    expect.stringMatching(new RegExp(`^drawable.*${name}\\.`))
  )
})

test.each(['disableAudioapiFFmpeg', 'disableAudioapiStaticExternalLibs'])(
  'the Gradle property %s, which audio-api reads, is set',
  (property) => {
    expect(readFileSync(`${AUDIO_API}/../../build.gradle`, 'utf8')).toContain(`"${property}"`)
    expect(readFileSync('android/gradle.properties', 'utf8')).toContain(`\n${property}=true\n`)
  }
)
