import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react'

import { getTheme, LIGHT_THEME, type Theme } from './theme'

export const ThemeContext = createContext<Theme>(LIGHT_THEME)

export function useTheme(): Theme {
  return useContext(ThemeContext)
}

type ChatThemeProps = {
  /** Null selects the untinted theme. */
  chatId: number | null
  children: ReactNode
}

/** Gives its descendants the chat's hue. */
export function ChatTheme({ chatId, children }: ChatThemeProps): ReactElement {
  const { isDark } = useTheme()
  // A new hue renders every descendant, so it follows the new content in an interruptible render.
  const deferredChatId = useDeferredValue(chatId)
  return <ThemeContext value={getTheme(isDark, deferredChatId)}>{children}</ThemeContext>
}
