import { useSyncExternalStore } from 'react';

import type { Store } from '@/utils/store';

export function useStoreValue<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
