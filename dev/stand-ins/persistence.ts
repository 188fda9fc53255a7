import type { Store } from '@/utils/store';

/** Keeps the state of a stand-in over a reload, as the phone's system would. */
export function persistStore<Value>(name: string, store: Store<Value>): void {
  const key = `punctual-dev:${name}`;
  const json = localStorage.getItem(key);
  if (json) store.setValue(JSON.parse(json) as Value);
  addEventListener('pagehide', () => localStorage.setItem(key, JSON.stringify(store.getValue())));
}
