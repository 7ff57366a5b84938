import { z } from 'zod'

import { ENGINE_IDS } from './types'

export const GENDERS = ['female', 'male', 'neutral'] as const
export type Gender = (typeof GENDERS)[number]

export const MAX_PROFILE_NAME_LENGTH = 30
export const RATE_RANGE = { min: 0.5, max: 2, step: 0.05 }
export const PITCH_RANGE = { min: -10, max: 10, step: 1 }

/** The fields that the user edits. */
export const profileFormSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PROFILE_NAME_LENGTH),
  engine: z.enum(ENGINE_IDS),
  /** BCP-47 tag. */
  language: z.string().min(1),
  /** A `Voice.id`; empty to choose by language and gender. */
  voiceName: z.string(),
  /** `neutral` means no preference. */
  gender: z.enum(GENDERS),
  rate: z.number().min(RATE_RANGE.min).max(RATE_RANGE.max),
  pitch: z.number().min(PITCH_RANGE.min).max(PITCH_RANGE.max),
})

export const voiceProfileSchema = profileFormSchema.extend({
  id: z.string(),
  isActive: z.boolean(),
})

export type ProfileForm = z.infer<typeof profileFormSchema>
export type VoiceProfile = z.infer<typeof voiceProfileSchema>
/** The fields that determine how speech sounds. */
export type VoiceOptions = Omit<ProfileForm, 'name'>

export interface ProfilesState {
  /** Oldest first. Never empty, and exactly one is active. */
  profiles: readonly VoiceProfile[]
}

export function selectActiveProfile({ profiles }: ProfilesState): VoiceProfile {
  const activeProfile = profiles.find((profile) => profile.isActive)
  if (!activeProfile) throw new Error(`None of the ${profiles.length} voice profiles is active`)
  return activeProfile
}

export function getVoiceOptions(profile: VoiceOptions): VoiceOptions {
  const { engine, language, voiceName, gender, rate, pitch } = profile
  return { engine, language, voiceName, gender, rate, pitch }
}
