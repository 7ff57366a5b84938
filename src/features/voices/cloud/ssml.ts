import { toSemitones, type SynthesisInput } from './speechEngine'

/** Everything outside XML 1.0's `Char` production, which includes unpaired surrogates. */
const FORBIDDEN_CHARACTER = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&apos;',
}

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTER, ' ')
    .replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character)
}

/** Returns the part that Azure bills. Markup is billed too, so default values are left out. */
export function buildVoiceContent({ text, rate, pitch }: SynthesisInput): string {
  const pitchPercent = Math.round((2 ** (toSemitones(pitch) / 12) - 1) * 100)
  const attributes = [
    rate === 1 ? '' : ` rate="${rate}"`,
    pitch === 0 ? '' : ` pitch="${pitch > 0 ? '+' : ''}${pitchPercent}%"`,
  ].join('')
  return attributes ? `<prosody${attributes}>${escapeXml(text)}</prosody>` : escapeXml(text)
}

export function buildSsml(input: SynthesisInput): string {
  const { id, language } = input.voice
  return (
    `<speak version="1.0" xmlns="http://www.w3.org/2001/10/synthesis" xml:lang="${escapeXml(language)}">` +
    `<voice name="${escapeXml(id)}">${buildVoiceContent(input)}</voice></speak>`
  )
}
