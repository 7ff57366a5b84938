/** Returns a speed as the interface shows it: `1.5×`. */
export function formatRate(rate: number, locale: string): string {
  return `${rate.toLocaleString(locale, { maximumFractionDigits: 2 })}×`
}

/** Returns a pitch with its sign: `+3`. */
export function formatPitch(pitch: number): string {
  return pitch > 0 ? `+${pitch}` : String(pitch).replace('-', '−')
}
