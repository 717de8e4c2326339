// React captures a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;

// The preset's `jest.fn` retains every call, and React's scheduler makes one per component.
performance.now = Date.now;

// Each export is a getter that calls `require`, which Jest resolves again on every access.
jest.mock('react-native', () => {
  const values = new Map<PropertyKey, unknown>();
  return new Proxy(jest.requireActual('react-native'), {
    get(target, name) {
      if (!values.has(name)) values.set(name, target[name]);
      return values.get(name);
    },
  });
});
