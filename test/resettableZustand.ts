import type * as Zustand from 'zustand';

type Store = Zustand.StoreApi<unknown> & {
  persist?: { rehydrate(): unknown; getOptions(): { skipHydration?: boolean } };
};

// Follows Zustand's testing guide: stores register here, so that each test starts from their initial state.
const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Store[] = [];

function createResettableStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const resettableZustand = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores(): void {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}

/** Repeats the reads from storage that persisted stores make when their modules load. */
export async function rehydrateStores(): Promise<void> {
  for (const { persist } of stores) {
    if (!persist?.getOptions().skipHydration) await persist?.rehydrate();
  }
}
