export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const RADIUS = { control: 12, sheet: 20, round: 999 } as const

export const MIN_TARGET_SIZE = 48
export const ICON_SIZE = 20
/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 640
export const MOTION_DURATION_MS = 200
export const DISABLED_OPACITY = 0.4
export const FLOATING_SHADOW = '0 2px 12px rgba(13, 16, 26, 0.16)'
