/** One family a weight. Setting `fontWeight` as well makes Android fall back to the system font. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const

export type FontWeight = keyof typeof FONT_FAMILIES

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  post: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 24, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} as const

export type TextVariant = keyof typeof TEXT_VARIANTS
