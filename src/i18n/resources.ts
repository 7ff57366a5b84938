import type { Locale } from './locale'
import { en } from './locales/en'
import { fr } from './locales/fr'
import { ja } from './locales/ja'
import { ko } from './locales/ko'
import { ru } from './locales/ru'
import { vi } from './locales/vi'
import { zh } from './locales/zh'

export const resources = {
  en: { translation: en },
  fr: { translation: fr },
  ja: { translation: ja },
  ko: { translation: ko },
  ru: { translation: ru },
  vi: { translation: vi },
  zh: { translation: zh },
} satisfies Record<Locale, unknown>
