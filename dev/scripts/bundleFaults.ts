import { TEST_PASSWORD } from './testLogins.ts';

const TOOLING = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;

/** What is in a phone bundle that must not ship. `sources` come from its source map. */
export function bundleFaults(bundle: Buffer, sources: string[]): string[] {
  const ours = sources.filter((source) => !source.includes('node_modules/'));
  const faults = ours.filter((source) => TOOLING.test(source)).map((source) => `holds ${source}`);
  if (bundle.includes(TEST_PASSWORD)) faults.push('holds the test password');
  if (!ours.some((source) => source.endsWith('mobile/index.ts')))
    faults.push('lacks the shipping entry');
  return faults;
}
