import { useWindowDimensions } from 'react-native'

/** Limits the text around the post, so that large text leaves room for the post itself. */
export const MAX_CONTROL_FONT_SCALE = 1.3

const MIN_REGULAR_WIDTH = 360
const MIN_REGULAR_HEIGHT = 640

export interface PlayerLayout {
  /** The controls stand beside the text. */
  isSideBySide: boolean
  /** The transport buttons take their smaller size. */
  isCompact: boolean
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions()
  const isShort = height < MIN_REGULAR_HEIGHT
  return {
    isSideBySide: isShort && width > height,
    isCompact: isShort || width < MIN_REGULAR_WIDTH,
  }
}
