import { useEffect } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MOTION_DURATION_MS } from '@/theme'

/** Distances are in dp, and the velocity in dp a second. */
const DRAG_START_DISTANCE = 10
const CLOSING_DISTANCE = 100
const CLOSING_VELOCITY = 800

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>
  slideStyle: AnimatedStyle<ViewStyle>
  /** Moves the sheet down, and calls `onClose` after a long or fast drag. */
  dragGesture: PanGesture
}

export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions()
  const progress = useSharedValue(0)

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }))
  }, [isVisible, progress])

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }))
  const dragGesture = usePanGesture({
    enabled: isVisible,
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet'
      progress.set(1 - Math.max(0, translationY) / windowHeight)
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      'worklet'
      const isClosing = translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY
      if (isClosing && !canceled) scheduleOnRN(onClose)
      else progress.set(withTiming(1, { duration: MOTION_DURATION_MS }))
    },
  })
  return { scrimStyle, slideStyle, dragGesture }
}
