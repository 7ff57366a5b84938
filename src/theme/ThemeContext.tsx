import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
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
  // A new hue restyles every descendant, so it follows the new content in a commit of its own.
  // `useDeferredValue` would not defer it, because the content arrives in a transition.
  const [deferredChatId, setDeferredChatId] = useState(chatId)
  useEffect(() => startTransition(() => setDeferredChatId(chatId)), [chatId])
  return <ThemeContext value={getTheme(isDark, deferredChatId)}>{children}</ThemeContext>
}
