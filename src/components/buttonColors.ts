import type { ColorName } from '@/theme'

export type ButtonVariant = 'primary' | 'tonal' | 'danger' | 'text' | 'quiet' | 'plain'

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { background?: ColorName; foreground: ColorName }
> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primarySubtle', foreground: 'primaryText' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  text: { foreground: 'primaryText' },
  quiet: { foreground: 'textSecondary' },
  plain: { foreground: 'text' },
}
