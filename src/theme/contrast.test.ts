import { AVATAR_TEXT_COLOR, CHAT_TINTS } from './chatTints'
import { getPressedColor, type ColorName, type Colors } from './colors'
import { getTheme } from './theme'

type Pair = [foreground: ColorName, background: ColorName]

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

function combinePairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [foreground, background])
  )
}

function findPairsBelow(minRatio: number, pairs: Pair[], colors: Colors) {
  return pairs.filter(
    ([first, second]) => getContrastRatio(colors[first], colors[second]) < minRatio
  )
}

const TEXT_PAIRS: Pair[] = [
  ...combinePairs(
    ['text', 'textSecondary', 'textDimmed', 'primaryText'],
    ['background', 'surface', 'surfaceMuted', 'primarySubtle']
  ),
  ...combinePairs(['success', 'warning', 'danger'], ['background', 'surface']),
  ...combinePairs(['text'], ['highlight', 'surfaceRaised']),
  ['onPrimary', 'primary'],
  ['success', 'surfaceMuted'],
  ['warning', 'warningSurface'],
  ['danger', 'dangerSurface'],
]
const CONTROL_PAIRS: Pair[] = [
  ...combinePairs(['primary', 'controlBorder'], ['background', 'surface']),
  ['chartBar', 'surface'],
]

const THEME_CASES = [false, true].flatMap((isDark) =>
  [null, ...CHAT_TINTS.keys()].map((chatId) => ({ isDark, chatId }))
)

describe.each(THEME_CASES)('theme with isDark=$isDark, chatId=$chatId', ({ isDark, chatId }) => {
  const { colors } = getTheme(isDark, chatId)

  it('gives text a contrast of at least 4.5:1', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([])
  })

  it('gives controls a contrast of at least 3:1', () => {
    expect(findPairsBelow(3, CONTROL_PAIRS, colors)).toEqual([])
  })
})

it.each(CHAT_TINTS)('gives initials on $avatar a contrast of at least 4.5:1', ({ avatar }) => {
  expect(getContrastRatio(AVATAR_TEXT_COLOR, avatar)).toBeGreaterThanOrEqual(4.5)
})

it('blends the foreground into the background for the pressed colour', () => {
  expect(getPressedColor('#000000', '#FF0064')).toBe('#1f000c')
})
