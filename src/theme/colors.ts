export const LIGHT_COLORS = {
  background: '#F7F8FC',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEDF4',
  surfaceRaised: '#FFFFFF',
  border: '#DFE3EC',
  controlBorder: '#848CA1',
  text: '#121829',
  textSecondary: '#535C73',
  textDimmed: '#565E75',
  primary: '#3F57D9',
  onPrimary: '#FFFFFF',
  primarySubtle: '#E2E7FF',
  primaryText: '#3047C4',
  highlight: '#C7D1FF',
  chartBar: '#7688EA',
  success: '#17754A',
  warning: '#8A4300',
  warningSurface: '#FFEEDB',
  danger: '#BC1C2E',
  dangerSurface: '#FFE6E4',
  scrim: '#0D101A80',
}

export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  background: '#0D101A',
  surface: '#171B29',
  surfaceMuted: '#1F2435',
  surfaceRaised: '#363D57',
  border: '#292F43',
  controlBorder: '#6C7591',
  text: '#F1F3FA',
  textSecondary: '#A5ADC4',
  textDimmed: '#A0A8BF',
  primary: '#8FA2FF',
  onPrimary: '#0D1338',
  primarySubtle: '#20284F',
  primaryText: '#AEBBFF',
  highlight: '#3A4796',
  chartBar: '#5666BE',
  success: '#63D29B',
  warning: '#FFC387',
  warningSurface: '#36240F',
  danger: '#FF949A',
  dangerSurface: '#3D171C',
  scrim: '#000000A6',
}

const PRESSED_OVERLAY_OPACITY = 0.12

/** Returns the pressed state of `background`. */
export function getPressedColor(background: string, foreground: string): string {
  return blendColors(background, foreground, PRESSED_OVERLAY_OPACITY)
}

/** Returns `foreground` at `opacity` over `background`. Both are `#RRGGBB`. */
export function blendColors(background: string, foreground: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(background.slice(offset, offset + 2), 16)
    const to = parseInt(foreground.slice(offset, offset + 2), 16)
    return Math.round(from + (to - from) * opacity)
  })
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}
