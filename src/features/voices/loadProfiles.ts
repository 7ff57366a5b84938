import { v7 as createTimeOrderedId } from 'uuid'
import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'

import { LOCALES } from '@/i18n/locale'
import type { AppContext } from '@/services/context'
import type { Unsubscribe } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

import {
  getVoiceOptions,
  MAX_PROFILE_NAME_LENGTH,
  selectActiveProfile,
  voiceProfileSchema,
  type ProfileForm,
  type ProfilesState,
  type VoiceProfile,
} from './voiceProfile'

const KEY_PREFIX = 'voiceProfile:'

export interface Profiles {
  state: ReadonlyStore<ProfilesState>
  getActive(): VoiceProfile
  /** Returns the values with which a new profile starts. */
  getDefaultForm(): ProfileForm
  /** Reports changes to how the active profile sounds, and not, for example, a new name. */
  onVoiceChange(listener: () => void): Unsubscribe
  /** Adds an inactive profile and returns its id. */
  create(form: ProfileForm): string
  update(id: string, changes: Partial<ProfileForm>): void
  duplicate(profile: VoiceProfile): void
  activate(id: string): void
  /** Does nothing if `id` is the only profile. */
  remove(id: string): void
  /** Replaces all profiles with the first-run profile. */
  reset(): void
}

export async function loadProfiles({ storage, platform, i18n }: AppContext): Promise<Profiles> {
  const storedProfiles = await storage.listValues(KEY_PREFIX, voiceProfileSchema)
  storedProfiles.sort((first, second) => (first.id < second.id ? -1 : 1))
  const state = createStore<ProfilesState>(() => ({ profiles: storedProfiles }))
  const getProfiles = (): readonly VoiceProfile[] => state.getState().profiles

  function getDefaultForm(): ProfileForm {
    return {
      name: i18n.t('voices.defaultProfileName'),
      engine: 'device',
      language: platform.deviceLocale.getLanguageTags()[0] ?? i18n.language,
      voiceName: '',
      gender: 'neutral',
      rate: 1,
      pitch: 0,
    }
  }

  function buildProfile(form: ProfileForm): VoiceProfile {
    return { ...form, id: createTimeOrderedId(), isActive: false }
  }

  /** Stores `candidates` with exactly one active: `activeId`, the current one, or the first. */
  function saveProfiles(candidates: readonly VoiceProfile[], activeId?: string): void {
    const available = candidates.length > 0 ? candidates : [buildProfile(getDefaultForm())]
    const active = available.find(({ id, isActive }) => (activeId ? id === activeId : isActive))
    const profiles = available.map((profile) => {
      const isActive = profile === (active ?? available[0])
      return profile.isActive === isActive ? profile : { ...profile, isActive }
    })

    for (const { id } of getProfiles()) {
      if (!profiles.some((profile) => profile.id === id)) storage.remove(KEY_PREFIX + id)
    }
    for (const profile of profiles) {
      if (!getProfiles().includes(profile)) storage.set(KEY_PREFIX + profile.id, profile)
    }
    state.setState({ profiles })
  }

  function create(form: ProfileForm): string {
    const profile = buildProfile(form)
    saveProfiles([...getProfiles(), profile])
    return profile.id
  }

  function getCopyName(name: string): string {
    for (let copyNumber = 2; ; copyNumber++) {
      const suffix = ` ${copyNumber}`
      const characters = [...name]
      while (characters.join('').length + suffix.length > MAX_PROFILE_NAME_LENGTH) characters.pop()
      const copyName = characters.join('') + suffix
      if (!getProfiles().some((profile) => profile.name === copyName)) return copyName
    }
  }

  /** The first-run profile follows the interface language until the user renames it. */
  function translateDefaultName(): void {
    const defaultNames: string[] = LOCALES.map((lng) =>
      i18n.t('voices.defaultProfileName', { lng })
    )
    const { name } = getDefaultForm()
    saveProfiles(
      getProfiles().map((profile) =>
        profile.name !== name && defaultNames.includes(profile.name)
          ? { ...profile, name }
          : profile
      )
    )
  }

  saveProfiles(storedProfiles)
  i18n.on('languageChanged', translateDefaultName)

  return {
    state,
    getActive: () => selectActiveProfile(state.getState()),
    getDefaultForm,
    onVoiceChange: (listener) =>
      state.subscribe((current, previous) => {
        const options = getVoiceOptions(selectActiveProfile(current))
        if (!shallow(options, getVoiceOptions(selectActiveProfile(previous)))) listener()
      }),
    create,
    update: (id, changes) =>
      saveProfiles(
        getProfiles().map((profile) => (profile.id === id ? { ...profile, ...changes } : profile))
      ),
    duplicate: (profile) => void create({ ...profile, name: getCopyName(profile.name) }),
    activate: (id) => saveProfiles(getProfiles(), id),
    remove(id) {
      const remaining = getProfiles().filter((profile) => profile.id !== id)
      if (remaining.length > 0) saveProfiles(remaining)
    },
    reset: () => saveProfiles([]),
  }
}
