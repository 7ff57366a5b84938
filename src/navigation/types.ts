import type { NavigatorScreenParams } from '@react-navigation/native'

export type TabParamList = {
  Player: undefined
  Sources: undefined
  History: undefined
  Stats: undefined
  Settings: undefined
}

export type RootStackParamList = {
  SignIn: undefined
  AccountError: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Voices: undefined
  /** Without `profileId`, creates a profile. */
  VoiceEditor: { profileId?: string }
  ProviderKey: { engine: 'cloudA' | 'cloudB' }
  Modes: undefined
  UpNext: undefined
  ExcludedPosts: undefined
  ReadingRules: undefined
  Privacy: undefined
  Licenses: undefined
  Feedback: undefined
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
