import { fileURLToPath } from 'node:url';

import { findBuildViolations, measureBundles } from './buildRules';

const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));

for (const { platform, byteCount } of measureBundles(rootDirectory)) {
  console.log(`${platform} Hermes bundle: ${(byteCount / 1e6).toFixed(2)} MB`);
}

const violations = findBuildViolations(rootDirectory);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exit(1);
}
console.log('The production builds contain no development or test code.');
