import { setBalance, useCreditStore } from '../model/creditStore';
import { refreshCredits } from './refreshCredits';
import { subscribeToBalance } from './subscribeToBalance';

jest.useFakeTimers();

function subscribeWithFakeSockets() {
  const sockets = [];
  const api = {
    watchBalance(_installId, listeners) {
      sockets.push(listeners);
      return jest.fn();
    },
  };
  return { sockets, unsubscribe: subscribeToBalance(api, 'install-id') };
}

it('keeps a balance that arrived while GET /credits was in flight', async () => {
  const refresh = refreshCredits({ fetchCredits: async () => ({ balance: 2 }) });
  setBalance(12);

  await refresh;

  expect(useCreditStore.getState().balance).toBe(12);
});

it('receives balances again after the socket closes', () => {
  const { sockets } = subscribeWithFakeSockets();
  sockets[0].onClose();
  jest.advanceTimersByTime(1000);

  sockets[1].onBalance(5);

  expect(useCreditStore.getState().balance).toBe(5);
});

it('waits longer after each failed reconnect', () => {
  const { sockets } = subscribeWithFakeSockets();
  sockets[0].onClose();
  jest.advanceTimersByTime(1000);

  sockets[1].onClose();
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after unsubscribing', () => {
  const { sockets, unsubscribe } = subscribeWithFakeSockets();
  sockets[0].onClose();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
