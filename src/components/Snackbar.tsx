import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  createThemedStyles,
  FLOATING_SHADOW,
  getTheme,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  ThemeContext,
  useTheme,
} from '@/theme'

import { AppText } from './AppText'
import { Button } from './Button'
import { ScreenFocusContext, useAnnouncement } from './useAnnounce'

const MESSAGE_DURATION_MS = 4000
const UNDO_DURATION_MS = 10_000

interface SnackbarContent {
  message: string
  onUndo?(): void
}

const ContentContext = createContext<SnackbarContent | null>(null)
const SetContentContext = createContext<(content: SnackbarContent | null) => void>(() => undefined)

/** Returns a function that shows and announces a short message, replacing the current one. */
export function useSnackbar(): (content: SnackbarContent) => void {
  return useContext(SetContentContext)
}

type SnackbarProviderProps = { children: ReactNode }

export function SnackbarProvider({ children }: SnackbarProviderProps): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null)
  useAnnouncement(content?.message)

  useEffect(() => {
    if (!content) return
    const durationMs = content.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS
    const timer = setTimeout(() => setContent(null), durationMs)
    return () => clearTimeout(timer)
  }, [content])

  return (
    <SetContentContext value={setContent}>
      <ContentContext value={content}>{children}</ContentContext>
    </SetContentContext>
  )
}

/** Draws the current message at the bottom of the focused screen, in the opposite theme. */
export function SnackbarHost(): ReactElement | null {
  const { isDark } = useTheme()
  const content = useContext(ContentContext)
  const isFocused = useContext(ScreenFocusContext)
  if (!content || !isFocused) return null
  return (
    <ThemeContext value={getTheme(!isDark)}>
      <Snackbar {...content} />
    </ThemeContext>
  )
}

function Snackbar({ message, onUndo }: SnackbarContent): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const setContent = useContext(SetContentContext)

  function undoChange(): void {
    setContent(null)
    onUndo?.()
  }

  return (
    <View style={styles.snackbar}>
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {onUndo && <Button label={t('common.undo')} variant="text" onPress={undoChange} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
    bottom: SPACING.sm,
    boxShadow: FLOATING_SHADOW,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    left: SPACING.lg,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    position: 'absolute',
    right: SPACING.lg,
  },
  message: { flexBasis: '55%', flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: 14 },
}))
