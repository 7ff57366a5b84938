import type { CloudEngineId } from '../types'
import type { Voice } from '../voice'
import { toAzureVoice } from './azureEngine'
import { toGoogleVoice } from './googleEngine'

type NamesByLocale = Record<string, [female: string, male: string]>

const GOOGLE_NAMES: NamesByLocale = {
  'cmn-CN': ['Wavenet-A', 'Wavenet-B'],
  'en-US': ['Wavenet-F', 'Wavenet-D'],
  'fr-FR': ['Wavenet-F', 'Wavenet-G'],
  'ja-JP': ['Wavenet-A', 'Wavenet-C'],
  'ko-KR': ['Wavenet-A', 'Wavenet-C'],
  'ru-RU': ['Wavenet-A', 'Wavenet-B'],
  'vi-VN': ['Wavenet-A', 'Wavenet-B'],
}

const AZURE_NAMES: NamesByLocale = {
  'en-US': ['Jenny', 'Guy'],
  'fr-FR': ['Denise', 'Henri'],
  'ja-JP': ['Nanami', 'Keita'],
  'ko-KR': ['SunHi', 'InJoon'],
  'ru-RU': ['Svetlana', 'Dmitry'],
  'vi-VN': ['HoaiMy', 'NamMinh'],
  'zh-CN': ['Xiaoxiao', 'Yunyang'],
}

function listVoices(
  namesByLocale: NamesByLocale,
  toVoice: (locale: string, name: string, gender: string) => Voice
): Voice[] {
  return Object.entries(namesByLocale).flatMap(([locale, [female, male]]) => [
    toVoice(locale, female, 'female'),
    toVoice(locale, male, 'male'),
  ])
}

/** Voices for the interface languages, used until the provider's own list has been fetched. */
export const DEFAULT_CLOUD_VOICES: Record<CloudEngineId, readonly Voice[]> = {
  cloudA: listVoices(GOOGLE_NAMES, (locale, name, gender) =>
    toGoogleVoice({ name: `${locale}-${name}`, ssmlGender: gender })
  ),
  cloudB: listVoices(AZURE_NAMES, (locale, name, gender) =>
    toAzureVoice({
      ShortName: `${locale}-${name}Neural`,
      LocalName: name,
      Locale: locale,
      Gender: gender,
    })
  ),
}
