/** Each post is a numbered report of two sentences, so that a sound identifies its post. */

export const CHAT_IDS = [-2001, -2002, -2003] as const

export interface Sentence {
  reportNumber: number
  isLast: boolean
}

export function buildReportText(reportNumber: number, isEdited = false): string {
  return `Report ${reportNumber} ${isEdited ? 'restarts' : 'starts'}. Report ${reportNumber} ends.`
}

/** Returns null for speech that is not a sentence of a report, such as the sender. */
export function parseSentence(text: string): Sentence | null {
  const match = /Report (\d+) (\w+)/.exec(text)
  return match && { reportNumber: Number(match[1]), isLast: match[2] === 'ends' }
}

export function getReportNumber(post: { text: string }): number {
  const sentence = parseSentence(post.text)
  if (!sentence) throw new Error(`post.text is not a report: ${post.text}`)
  return sentence.reportNumber
}
