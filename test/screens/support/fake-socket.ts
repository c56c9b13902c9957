import { EventEmitter } from 'node:events';

/** Stands in for socket.io-client's `io`. A test plays the server by emitting on the socket. */
export const io = jest.fn(() =>
  Object.assign(new EventEmitter(), { active: true, connect: jest.fn(), disconnect: jest.fn() }),
);

export function getLatestSocket() {
  return io.mock.results.at(-1).value;
}
