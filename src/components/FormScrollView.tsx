import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react'
import { ScrollView, View, type ScrollViewProps } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { SPACING } from '@/theme'

const RevealViewContext = createContext<((view: View) => void) | null>(null)

/** The scroll view of a screen or a sheet. It serves the `ScrollIntoView` elements in it. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef<ScrollView>(null)
  const offsetRef = useRef(0)

  const revealView = useCallback(
    (view: View) => {
      const scrollView = scrollViewRef.current
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) => {
        view.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
          const top = viewY - viewportY
          // A view taller than the viewport is shown from its top.
          const distance = Math.min(
            top,
            Math.max(0, top + viewHeight + SPACING.sm - viewportHeight)
          )
          if (distance === 0) return
          scrollView.scrollTo({ y: offsetRef.current + distance, animated: !isMotionReduced })
        })
      })
    },
    [isMotionReduced]
  )

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        {...props}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      />
    </RevealViewContext>
  )
}

type ScrollIntoViewProps = { children: ReactNode }

/** For an error that the keyboard or large text could leave outside the visible part of a form. */
export function ScrollIntoView({ children }: ScrollIntoViewProps): ReactElement {
  const revealView = useContext(RevealViewContext)
  const viewRef = useRef<View>(null)
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && revealView?.(viewRef.current)}>
      {children}
    </View>
  )
}
