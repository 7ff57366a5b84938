import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles, MAX_CONTENT_WIDTH, SPACING } from '@/theme'

import { FormScrollView } from './FormScrollView'
import { LargeTitle, TopBar } from './ScreenHeader'
import { SnackbarHost } from './Snackbar'

type ScreenProps = {
  /** A large title; with `onBack`, the title of the top bar. */
  title?: string
  /** Shown under the top bar. */
  subtitle?: string
  onBack?(): void
  /** Stands at the end of the title's line. */
  action?: ReactNode
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode
  /** Fills the screen behind everything, the status bar included. */
  backdrop?: ReactNode
  /** False if the content brings its own list or fills the screen; it then gets no padding. */
  isScrollable?: boolean
  /** Widens the column, for content that stands side by side. */
  isWide?: boolean
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

/** The `contentContainerStyle` of a list that fills a screen. */
export const LIST_CONTENT_STYLE = { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg }

/** The navigator applies the bottom safe-area inset, below the mini player and the tabs. */
export function Screen({
  title,
  subtitle,
  onBack,
  action,
  footer,
  backdrop,
  isScrollable = true,
  isWide,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const largeTitle = !onBack && title && <LargeTitle title={title} action={action} />

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View
        style={[
          styles.fill,
          { paddingLeft: insets.left, paddingRight: insets.right, paddingTop: insets.top },
        ]}
      >
        <View style={[styles.column, isWide && styles.wideColumn]}>
          {onBack && <TopBar title={title} subtitle={subtitle} action={action} onBack={onBack} />}
          <View style={styles.fill}>
            {isScrollable ? (
              <FormScrollView contentContainerStyle={styles.grow}>
                {largeTitle}
                <View style={[styles.content, contentStyle]}>{children}</View>
              </FormScrollView>
            ) : (
              <>
                {largeTitle}
                <View style={[styles.fill, contentStyle]}>{children}</View>
              </>
            )}
            <SnackbarHost />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background, flex: 1 },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { alignSelf: 'center', flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  wideColumn: { maxWidth: MAX_CONTENT_WIDTH * 1.5 },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}))
