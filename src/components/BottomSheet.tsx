import X from 'lucide-react-native/icons/x'
import {
  createContext,
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles, MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '@/theme'

import { AppText } from './AppText'
import { FormScrollView } from './FormScrollView'
import { IconButton } from './IconButton'
import { useSheetMotion } from './useSheetMotion'

/** Past this scale a long word would not fit beside the close button. */
const MAX_TITLE_FONT_SCALE = 1.6
const DRAG_HANDLE_WIDTH = 36

type CloseSheet = (followUp?: () => void) => void

const CloseSheetContext = createContext<CloseSheet | null>(null)

/**
 * Returns a function that closes the enclosing sheet, then runs its `followUp`. iOS cannot present
 * a screen or a second sheet while the first is on screen.
 */
export function useCloseSheet(): CloseSheet {
  const closeSheet = useContext(CloseSheetContext)
  if (!closeSheet) throw new Error('useCloseSheet requires an enclosing BottomSheet')
  return closeSheet
}

export type SheetProps = {
  isVisible: boolean
  title: string
  /** Must set `isVisible` to false. */
  onClose(): void
}

type BottomSheetProps = SheetProps & {
  /** Gives the sheet its full height and no scroll view, for content that brings its own list. */
  isFullHeight?: boolean
  children: ReactNode
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isVisible } = props
  const exitDurationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS
  const [isMounted, setIsMounted] = useState(isVisible)
  if (isVisible && !isMounted) setIsMounted(true)

  useEffect(() => {
    if (isVisible || !isMounted) return
    const timer = setTimeout(() => setIsMounted(false), exitDurationMs)
    return () => clearTimeout(timer)
  }, [exitDurationMs, isMounted, isVisible])

  return isMounted ? <SheetModal {...props} /> : null
}

function SheetModal(props: BottomSheetProps): ReactElement {
  const { isVisible, title, onClose, isFullHeight } = props
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const followUpRef = useRef<(() => void) | undefined>(undefined)
  const { scrimStyle, slideStyle, dragGesture } = useSheetMotion(isVisible, onClose)

  useEffect(() => {
    function runFollowUp(): void {
      // The native modal is dismissed in the frame that unmounts it.
      const followUp = followUpRef.current
      if (followUp) requestAnimationFrame(() => followUp())
    }
    return runFollowUp
  }, [])

  function closeSheet(followUp?: () => void): void {
    if (!isVisible) return
    followUpRef.current = followUp
    onClose()
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's root view, so it needs one of its own. */}
      <GestureHandlerRootView>
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => closeSheet()}
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { paddingBottom: insets.bottom },
              slideStyle,
            ]}
          >
            <CloseSheetContext value={closeSheet}>
              <SheetContent {...props} dragGesture={dragGesture} />
            </CloseSheetContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

type SheetContentProps = BottomSheetProps & { dragGesture: PanGesture }

/** Keeps its last content during the exit animation, when the owner has already cleared it. */
const SheetContent = memo(
  function SheetContent({
    title,
    isFullHeight,
    children,
    dragGesture,
  }: SheetContentProps): ReactElement {
    const { t } = useTranslation()
    const styles = useStyles()
    const closeSheet = useCloseSheet()
    return (
      <>
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.dragHandle} />
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon={X} variant="quiet" onPress={closeSheet} />
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        )}
      </>
    )
  },
  (_, nextProps) => !nextProps.isVisible
)

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { alignItems: 'center', flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    width: '100%',
  },
  fill: { flex: 1 },
  title: { flex: 1, paddingVertical: SPACING.md },
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.md,
  },
  dragHandle: {
    backgroundColor: colors.controlBorder,
    borderRadius: 2,
    height: 4,
    left: '50%',
    marginLeft: -DRAG_HANDLE_WIDTH / 2,
    position: 'absolute',
    top: SPACING.sm,
    width: DRAG_HANDLE_WIDTH,
  },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
}))
