import type { PacedSpeech } from '../../dev/platform/pacedSpeech'

/** Makes `speech` fail on a language that it lists no voice for, as iOS does. */
export function refuseMissingLanguages(speech: PacedSpeech): void {
  const { speak, voices } = speech
  speech.speak = (utterance, listener) => {
    const hasVoice = voices.some(({ language }) => language === utterance.language)
    speech.behavior = hasVoice ? 'speak' : 'fail'
    speak(utterance, listener)
  }
}
