import { getDefaultAppSettings } from '@/features/settings/appSettings'

import { getServerUrl, parseServerUrl } from './serverUrl'

const RELEASE = { version: '1.0.0', defaultServerUrl: null, requiresTls: true }

it.each([
  ['earshot.example.org', 'https://earshot.example.org'],
  [' HTTPS://Earshot.Example.org/ ', 'https://earshot.example.org'],
  ['example.org:8443/Earshot/', 'https://example.org:8443/Earshot'],
  ['ｅｘａｍｐｌｅ。ｏｒｇ', 'https://example.org'],
])('normalises "%s"', (input, url) => {
  expect(parseServerUrl(input, RELEASE)).toEqual({ url })
})

it.each(['', 'two words', 'ftp://example.org', 'user@example.org', 'example.org:99999', 'a.org?b'])(
  'refuses "%s"',
  (input) => {
    expect(parseServerUrl(input, RELEASE)).toEqual({ error: 'invalid' })
  }
)

it('accepts http:// only outside release builds', () => {
  const url = 'http://localhost:8000'
  expect(parseServerUrl(url, RELEASE)).toEqual({ error: 'tlsRequired' })
  expect(parseServerUrl(url, { ...RELEASE, requiresTls: false })).toEqual({ url })
})

it('has no server if neither the build nor the user names one', () => {
  expect(getServerUrl(getDefaultAppSettings('en'), RELEASE)).toBeNull()
})
