import { CHAT_TINTS, getChatTint } from './chatTints'
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors'

export interface Theme {
  isDark: boolean
  colors: Colors
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS }
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS }

const TINTED_THEMES = new Map(
  CHAT_TINTS.map((tint) => [
    tint,
    {
      light: { isDark: false, colors: { ...LIGHT_COLORS, ...tint.light } },
      dark: { isDark: true, colors: { ...DARK_COLORS, ...tint.dark } },
    },
  ])
)

/** Returns the theme in the hue of `chatId`, or the untinted one for null. Results are shared. */
export function getTheme(isDark: boolean, chatId: number | null = null): Theme {
  const tinted = chatId === null ? undefined : TINTED_THEMES.get(getChatTint(chatId))
  return isDark ? (tinted?.dark ?? DARK_THEME) : (tinted?.light ?? LIGHT_THEME)
}
