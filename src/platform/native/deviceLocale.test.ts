import { setUpPhone } from '../../../test/native/phone'
import type * as Adapter from './deviceLocale'

test("the phone's languages, country and clock format are read", () => {
  setUpPhone('ios', {
    RNLocalize: {
      getLocales: () => [
        { languageCode: 'zh', scriptCode: 'Hans', countryCode: 'VN', languageTag: 'zh-Hans-VN' },
        { languageCode: 'vi', countryCode: 'VN', languageTag: 'vi-VN' },
      ],
      getCountry: () => 'VN',
      uses24HourClock: () => true,
    },
  })

  const locale = jest.requireActual<typeof Adapter>('./deviceLocale').createDeviceLocale()

  expect(locale.getLanguageTags()).toEqual(['zh-Hans-VN', 'vi-VN'])
  expect(locale.getCountryCode()).toBe('VN')
  expect(locale.uses24HourClock()).toBe(true)
})
