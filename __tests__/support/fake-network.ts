const listeners = new Set();
let isConnected = true;

export const fakeNetInfo = {
  configure: () => undefined,
  addEventListener: (listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};

export function isNetworkConnected() {
  return isConnected;
}

export function setNetworkConnected(value) {
  isConnected = value;
  listeners.forEach((listener) => listener({ isConnected }));
}

export function resetFakeNetwork() {
  listeners.clear();
  isConnected = true;
}
