// Testing Library yields to the event loop before it unmounts. A timer that fires then, such as FlatList's batching
// timer, updates a finished test's components, so React checks for act() only while a test runs.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = true;
});

afterEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
