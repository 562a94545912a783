// The 1 s default of `findBy*` and `waitFor` is too short on a loaded machine.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});
