import { StyleSheet } from 'react-native'

import type { Colors } from './colors'
import { useTheme } from './ThemeContext'

/** Returns a hook that yields the style sheet for the current theme, built once a theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>()

  function getStyles(colors: Colors): Styles {
    const styles = stylesByColors.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors))
    stylesByColors.set(colors, styles)
    return styles
  }

  return function useStyles() {
    return getStyles(useTheme().colors)
  }
}
