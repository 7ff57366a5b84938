import type { TFunction } from 'i18next'

import { formatLanguage } from '@/i18n/formatLanguage'

import type { SampleFailure } from './createSampleSpeaker'
import type { EngineId } from './types'
import type { VoiceProfile } from './voiceProfile'

/** Returns a speed as the interface shows it: `1.5×`. */
export function formatRate(rate: number, locale: string): string {
  return `${rate.toLocaleString(locale, { maximumFractionDigits: 2 })}×`
}

export function formatSpokenRate(t: TFunction, rate: number): string {
  return t('voices.spokenRate', { rate })
}

/** Returns a pitch with its sign: `+3`. */
export function formatPitch(pitch: number): string {
  return pitch > 0 ? `+${pitch}` : String(pitch).replace('-', '−')
}

/** Returns a line such as `Google · English (US) · 1.5×`. */
export function formatProfile(t: TFunction, profile: VoiceProfile, locale: string): string {
  return [
    t(`voices.engines.${profile.engine}`),
    formatLanguage(t, profile.language),
    formatRate(profile.rate, locale),
  ].join('\u00a0· ')
}

export function formatFailure(t: TFunction, engine: EngineId, failure: SampleFailure): string {
  // Azure answers a wrong region as it does a wrong key.
  if (engine === 'cloudB' && failure === 'keyRefused')
    return t('voices.failures.keyOrRegionRefused')
  return t(`voices.failures.${failure}`, { provider: t(`voices.engines.${engine}`) })
}
