import type { ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { AVATAR_TEXT_COLOR, getChatTint, RADIUS } from '@/theme'

import { AppText } from './AppText'

const WORD = new RegExp(String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*`, 'gu')

/** Returns the first letters of the first two words, ignoring emoji and punctuation. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(WORD) ?? []
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase()
}

type AvatarProps = {
  /** A chat or user id; it selects the colour behind the initials. */
  id: number
  name: string
  uri?: string | null
  size?: number
}

/** Decorative: the name stands beside it. The initials stay visible until the photo loads. */
export function Avatar({ id, name, uri, size = 40 }: AvatarProps): ReactElement {
  const fontSize = Math.round(size * 0.36)
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { backgroundColor: getChatTint(id).avatar, height: size, width: size },
      ]}
    >
      <AppText
        weight="semiBold"
        maxFontSizeMultiplier={1}
        style={{ color: AVATAR_TEXT_COLOR, fontSize, lineHeight: Math.round(fontSize * 1.4) }}
      >
        {getInitials(name)}
      </AppText>
      {uri ? (
        <Image source={{ uri }} accessibilityIgnoresInvertColors style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    justifyContent: 'center',
    overflow: 'hidden',
  },
})
