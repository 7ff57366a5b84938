import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.3

/** Whether the user's text size calls for stacking what otherwise stands side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE
}
