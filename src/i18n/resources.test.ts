import { createI18n } from './createI18n'
import { LOCALES, type Locale } from './locale'
import { resources } from './resources'

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/

function flattenStrings(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`)
  )
}

function getStrings(locale: Locale) {
  return new Map(flattenStrings(resources[locale].translation))
}

function listPlaceholders(text: string) {
  return [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name).sort()
}

const englishStrings = getStrings('en')

describe.each(LOCALES)('locale %s', (locale) => {
  const strings = getStrings(locale)

  it('has the keys of English, each plural in exactly the forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions()
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key]
    )

    expect([...strings.keys()].sort()).toEqual([...new Set(expectedKeys)].sort())
  })

  it('has the placeholders of English', () => {
    const mismatches = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''
      // English "one" is only ever 1, so it can spell the number out; Russian "one" is also 21.
      const canOmitCount = locale === 'en' && key.endsWith('_one')
      const getNames = (value: string) =>
        listPlaceholders(value)
          .filter((name) => !(canOmitCount && name === 'count'))
          .join()
      return getNames(text) !== getNames(englishText)
    })

    expect(mismatches).toEqual([])
  })

  it('has no empty string', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([])
  })
})

it('selects Russian plural forms without Intl.Locale, which Hermes lacks', () => {
  const { Locale: LocaleClass } = Intl
  Object.assign(Intl, { Locale: undefined })
  const { t } = createI18n('ru')

  const labels = [1, 3, 5, 21].map((count) => t('common.postCount', { count }))

  Object.assign(Intl, { Locale: LocaleClass })
  expect(labels).toEqual(['1 пост', '3 поста', '5 постов', '21 пост'])
})
