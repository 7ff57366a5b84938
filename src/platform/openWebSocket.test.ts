import { EMITTER_METHODS } from '../../test/native/nativeModules'
import { setUpPhone } from '../../test/native/phone'
import { openWebSocket } from './openWebSocket'

/** Runs React Native's own `WebSocket` class. */
function setUp() {
  const native = {
    ...EMITTER_METHODS,
    connect: jest.fn<void, [string, unknown, unknown, number]>(),
    send: jest.fn(),
    close: jest.fn(),
  }
  const phone = setUpPhone('android', { WebSocketModule: native })
  globalThis.WebSocket = jest.requireActual<{ default: typeof WebSocket }>(
    'react-native/Libraries/WebSocket/WebSocket'
  ).default

  const events: string[] = []
  const socket = openWebSocket('wss://earshot.test/stream', {
    onOpen: () => events.push('open'),
    onMessage: (text) => events.push(text),
    onClose: () => events.push('close'),
  })
  const id = native.connect.mock.calls[0]?.[3]
  const emit = (eventName: string, payload = {}) => phone.emit(eventName, { id, ...payload })
  return { native, socket, events, emit }
}

test('text frames travel both ways, and binary frames are ignored', () => {
  const { native, socket, events, emit } = setUp()

  emit('websocketOpen')
  socket.send('request')
  emit('websocketMessage', { type: 'binary', data: 'AAAA' })
  emit('websocketMessage', { type: 'text', data: 'reply' })

  expect(native.send).toHaveBeenCalledWith('request', expect.any(Number))
  expect(events).toEqual(['open', 'reply'])
})

test('a failed connection is reported as one close', () => {
  const { events, emit } = setUp()

  emit('websocketFailed', { message: 'Connection refused' })
  emit('websocketClosed', { code: 1006 })

  expect(events).toEqual(['close'])
})

test('nothing is reported after close', () => {
  const { native, socket, events, emit } = setUp()

  socket.close()
  emit('websocketOpen')
  emit('websocketClosed', { code: 1000 })

  expect(native.close).toHaveBeenCalled()
  expect(events).toEqual([])
})
