import type { PacedSpeech } from '../platform/pacedSpeech'

/** Speaks with the browser's voices, and through `silentSpeech` while the browser has none. */
export function createBrowserSpeech(silentSpeech: PacedSpeech): PacedSpeech {
  let currentUtterance: SpeechSynthesisUtterance | null = null

  function stop(): void {
    currentUtterance = null
    speechSynthesis.cancel()
    silentSpeech.stop()
  }

  // The first call makes the browser load its voices.
  speechSynthesis.getVoices()

  return {
    ...silentSpeech,
    stop,
    async listVoices() {
      const voices = speechSynthesis.getVoices()
      if (voices.length === 0) return silentSpeech.listVoices()
      return voices.map((voice) => ({
        id: voice.voiceURI,
        name: voice.name,
        language: voice.lang,
        gender: null,
        quality: voice.default ? 400 : 300,
        requiresNetwork: !voice.localService,
      }))
    },
    speak(request, listener) {
      stop()
      const voices = speechSynthesis.getVoices()
      if (voices.length === 0) return silentSpeech.speak(request, listener)

      const utterance = Object.assign(new SpeechSynthesisUtterance(request.text), {
        lang: request.language,
        voice: voices.find((voice) => voice.voiceURI === request.voiceId) ?? null,
        rate: request.rate,
        pitch: 2 ** (request.pitch / 12),
        volume: request.volume,
      })
      const isCurrent = (): boolean => utterance === currentUtterance
      utterance.onstart = () => isCurrent() && listener.onStart()
      utterance.onend = () => isCurrent() && listener.onFinish()
      utterance.onerror = () => isCurrent() && listener.onError()
      utterance.onboundary = ({ name, charIndex, charLength }) =>
        isCurrent() && name === 'word' && listener.onWord(charIndex, charIndex + charLength)
      currentUtterance = utterance
      speechSynthesis.speak(utterance)
    },
  }
}
