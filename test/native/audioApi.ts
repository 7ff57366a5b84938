import { mockResolving } from './nativeModules'

type Handler = (payload: object) => void

function createBuffer(length: number, sampleRate: number) {
  const samples = new Float32Array(length)
  return { length, sampleRate, numberOfChannels: 1, getChannelData: () => samples }
}

function createParam() {
  return { value: 1, setValueAtTime() {}, checkCurveExclusion: () => ({ status: 'success' }) }
}

function createNode() {
  return { connect() {}, disconnect: jest.fn() }
}

function createSourceNode() {
  return {
    ...createNode(),
    detune: createParam(),
    playbackRate: createParam(),
    onEnded: '0',
    setBuffer: jest.fn<void, [ReturnType<typeof createBuffer>]>(),
    start: jest.fn(),
    stop: jest.fn(),
  }
}

function createContext(sampleRate: number) {
  const sourceNodes: ReturnType<typeof createSourceNode>[] = []
  const gainParam = createParam()
  return {
    sampleRate,
    currentTime: 60,
    destination: createNode(),
    sourceNodes,
    gainParam,
    resume: mockResolving(),
    suspend: mockResolving(),
    close: mockResolving(),
    createGain: () => ({ ...createNode(), gain: gainParam }),
    createBufferSource() {
      sourceNodes.push(createSourceNode())
      return sourceNodes.at(-1)
    },
  }
}

/** The native side of react-native-audio-api: its TurboModule and the globals that it installs. */
export function createAudioApi() {
  // A worklet runtime is a native thread.
  jest.doMock('react-native-worklets', () => ({ createWorkletRuntime: () => ({}) }))
  const contexts: ReturnType<typeof createContext>[] = []
  const subscriptions: { eventName: string; handler: Handler }[] = []

  /** Decodes each byte of the underlying ArrayBuffer as one sample. */
  const decodeWithMemoryBlock = jest.fn(({ buffer }: Uint8Array, sampleRate: number) => {
    const decoded = createBuffer(buffer.byteLength, sampleRate)
    decoded.getChannelData().set(new Uint8Array(buffer))
    return Promise.resolve(decoded)
  })

  function install() {
    Object.assign(globalThis, {
      AudioEventEmitter: {
        addAudioEventListener: (eventName: string, handler: Handler) =>
          String(subscriptions.push({ eventName, handler })),
      },
      createAudioBuffer: (_channelCount: number, length: number, sampleRate: number) =>
        createBuffer(length, sampleRate),
      createAudioContext(sampleRate: number) {
        contexts.push(createContext(sampleRate))
        return contexts.at(-1)
      },
      createAudioDecoder: () => ({ decodeWithMemoryBlock }),
    })
  }

  return {
    contexts,
    decodeWithMemoryBlock,
    module: {
      install,
      hideNotification: mockResolving({ success: true }),
      observeAudioInterruptions: jest.fn(),
      setAudioSessionActivity: mockResolving(),
      setAudioSessionOptions: jest.fn(),
      showNotification: mockResolving<object>({ success: true }),
    },
    broadcast(name: string, payload: object = {}) {
      for (const { eventName, handler } of subscriptions) if (eventName === name) handler(payload)
    },
    /** Calls the handler whose id the node holds; the id '0' means none. */
    endSource({ onEnded }: { onEnded: string }) {
      subscriptions[Number(onEnded) - 1]?.handler({})
    },
  }
}
