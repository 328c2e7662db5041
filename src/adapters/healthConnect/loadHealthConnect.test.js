import { loadHealthConnect } from './loadHealthConnect';

// Metro reports an exception during a module's evaluation as fatal, even inside a try block.
test('the library loads without its native module', () => {
  expect(loadHealthConnect).not.toThrow();
});
