import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

/** The path of brandMark.svg: a message bubble, its two text lines and two sound waves. */
export const BRAND_MARK_PATH = [
  'M19 13A19 19 0 1 1 19 51H3A3 3 0 0 1 0 48V32A19 19 0 0 1 19 13Z',
  'M11 24.5A2.5 2.5 0 0 0 11 29.5H27A2.5 2.5 0 0 0 27 24.5Z',
  'M11 34.5A2.5 2.5 0 0 0 11 39.5H20A2.5 2.5 0 0 0 20 34.5Z',
  'M46.99 16.49A32 32 0 0 1 46.99 47.51A3 3 0 0 1 41.74 44.61A26 26 0 0 0 41.74 19.39A3 3 0 0 1 46.99 16.49Z',
  'M58.36 10.18A45 45 0 0 1 58.36 53.82A3 3 0 0 1 53.11 50.91A39 39 0 0 0 53.11 13.09A3 3 0 0 1 58.36 10.18Z',
].join('')

type BrandMarkProps = {
  /** Width and height. */
  size: number
  color: string
}

/** The Earshot mark in one colour, on no background. Screen readers skip it. */
export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d={BRAND_MARK_PATH} fill={color} fillRule="evenodd" />
      </Svg>
    </View>
  )
}
