export interface PlayOptions {
  startSec: number
  endSec: number
  /** 0 to 1. */
  volume: number
  /** Called when playback reaches `endSec`, and never after `stop`. */
  onEnded(): void
}

export interface ClipPlayback {
  setVolume(volume: number): void
  stop(): void
}

export interface AudioClip {
  sampleRate: number
  /** The first channel. */
  samples: Float32Array
  play(options: PlayOptions): ClipPlayback
}

/** Plays the cloud voices' audio. The media session must be active. */
export interface AudioPlayback {
  /** Decodes MP3 or WAV; rejects if `bytes` is neither. */
  decode(bytes: Uint8Array): Promise<AudioClip>
}
