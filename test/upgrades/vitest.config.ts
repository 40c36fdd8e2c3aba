import tests from '../../vitest.config.ts';

// The script needs the tests' phone and server, and so their runner.
export default { ...tests, test: { ...tests.test, include: ['test/upgrades/storeRelease.ts'] } };
