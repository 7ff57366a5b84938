import type { Colors } from './colors'

export interface ChatTint {
  /** Backs the initials of a chat that has no photo, in both themes. */
  avatar: string
  light: Partial<Colors>
  dark: Partial<Colors>
}

export const AVATAR_TEXT_COLOR = '#FFFFFF'

export const CHAT_TINTS: readonly [ChatTint, ...ChatTint[]] = [
  {
    avatar: '#3F57D9',
    light: {
      primary: '#3F57D9',
      onPrimary: '#FFFFFF',
      primarySubtle: '#DEE2F9',
      primaryText: '#3246AE',
      highlight: '#C2C9F3',
      background: '#F5F7FD',
    },
    dark: {
      primary: '#8FA2FF',
      onPrimary: '#0E1330',
      primarySubtle: '#1E285B',
      primaryText: '#8FA2FF',
      highlight: '#3447AF',
      background: '#0F1428',
    },
  },
  {
    avatar: '#0B7D77',
    light: {
      primary: '#0B7D77',
      onPrimary: '#FFFFFF',
      primarySubtle: '#D6E9E8',
      primaryText: '#09645F',
      highlight: '#B1D5D3',
      background: '#F3F8F8',
    },
    dark: {
      primary: '#5FD4C9',
      onPrimary: '#021C1A',
      primarySubtle: '#0C353A',
      primaryText: '#5FD4C9',
      highlight: '#0B6563',
      background: '#0A171E',
    },
  },
  {
    avatar: '#B9500F',
    light: {
      primary: '#B9500F',
      onPrimary: '#FFFFFF',
      primarySubtle: '#F3E1D6',
      primaryText: '#94400C',
      highlight: '#E9C7B2',
      background: '#FCF6F3',
    },
    dark: {
      primary: '#FFAE73',
      onPrimary: '#291203',
      primarySubtle: '#472616',
      primaryText: '#FFAE73',
      highlight: '#934211',
      background: '#1C1314',
    },
  },
  {
    avatar: '#8A42C4',
    light: {
      primary: '#8A42C4',
      onPrimary: '#FFFFFF',
      primarySubtle: '#EBDFF5',
      primaryText: '#6E359D',
      highlight: '#DAC3EC',
      background: '#F9F6FC',
    },
    dark: {
      primary: '#CFA0FA',
      onPrimary: '#1E0F2B',
      primarySubtle: '#382154',
      primaryText: '#CFA0FA',
      highlight: '#6E379F',
      background: '#171126',
    },
  },
  {
    avatar: '#2F7D32',
    light: {
      primary: '#2F7D32',
      onPrimary: '#FFFFFF',
      primarySubtle: '#DCE9DC',
      primaryText: '#266428',
      highlight: '#BCD5BD',
      background: '#F5F8F5',
    },
    dark: {
      primary: '#8BD68F',
      onPrimary: '#0A1C0B',
      primarySubtle: '#193522',
      primaryText: '#8BD68F',
      highlight: '#28652D',
      background: '#0E1717',
    },
  },
  {
    avatar: '#C2306B',
    light: {
      primary: '#C2306B',
      onPrimary: '#FFFFFF',
      primarySubtle: '#F5DCE6',
      primaryText: '#9B2656',
      highlight: '#EBBDD0',
      background: '#FCF5F8',
    },
    dark: {
      primary: '#FF94BD',
      onPrimary: '#2B0B18',
      primarySubtle: '#4B1B36',
      primaryText: '#FF94BD',
      highlight: '#9A2959',
      background: '#1C101D',
    },
  },
]

export function getChatTint(chatId: number): ChatTint {
  return CHAT_TINTS[Math.abs(chatId) % CHAT_TINTS.length] ?? CHAT_TINTS[0]
}
