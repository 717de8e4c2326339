import type * as Zustand from 'zustand';

// Follows Zustand's testing guide: stores register here, so that each test starts from their initial state.
const zustand = jest.requireActual<typeof Zustand>('zustand');
const resetFunctions: (() => void)[] = [];

function createResettableStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const resettableZustand = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores(): void {
  resetFunctions.forEach((resetStore) => resetStore());
}
