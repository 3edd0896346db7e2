import { installAdapters } from '../adapters/registry';
import { configureApi } from './api';
import { connectLiveUpdates } from './liveUpdates';

function connectWithoutJitter() {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const socket = { close: jest.fn() };
  const delays = [];
  installAdapters({
    network: { openSocket: () => socket },
    clock: {
      startTimer(callback, delayMs) {
        delays.push(delayMs);
        callback();
      },
    },
  });
  configureApi({ baseUrl: 'http://127.0.0.1' });
  const disconnect = connectLiveUpdates('token', { hasMissedUpdates: false });
  return { socket, delays, disconnect };
}

afterEach(() => jest.restoreAllMocks());

test('the retry delay doubles up to a minute', () => {
  const { socket, delays } = connectWithoutJitter();

  for (let attempt = 0; attempt < 8; attempt += 1) socket.onclose({ code: 1006 });

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

test('a connection that opens resets the retry delay', () => {
  const { socket, delays } = connectWithoutJitter();
  socket.onclose({ code: 1006 });
  socket.onclose({ code: 1006 });

  socket.onopen();
  socket.onclose({ code: 1006 });

  expect(delays).toEqual([1000, 2000, 1000]);
});

test('a socket that opens after the disconnection is closed again', () => {
  const { socket, disconnect } = connectWithoutJitter();
  disconnect();

  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(2);
});
