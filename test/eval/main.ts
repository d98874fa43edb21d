import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatPct } from '@keelson/core/formatting/numbers';

import { evaluateBrokerCsv } from './brokerCsv';
import { evaluateCoach } from './coach';
import { evaluateEdgar } from './edgar';
import { evaluateLanguageModel } from './languageModel';
import { evaluateMarketData } from './marketData';
import { evaluateRiskStatistics } from './riskStatistics';
import type { Score, Suite } from './score';

const SUITES: { name: string; subdirectory: string; evaluate: Suite }[] = [
  { name: 'market-data', subdirectory: 'market-data', evaluate: evaluateMarketData },
  { name: 'coach', subdirectory: 'coach', evaluate: evaluateCoach },
  { name: 'language-model', subdirectory: 'coach', evaluate: evaluateLanguageModel },
  { name: 'risk-statistics', subdirectory: 'prices', evaluate: evaluateRiskStatistics },
  { name: 'edgar', subdirectory: 'edgar', evaluate: evaluateEdgar },
  { name: 'broker-csv', subdirectory: 'broker-csv', evaluate: evaluateBrokerCsv },
];

/** Prints `score` and returns whether it meets its target. */
function reportScore({ name, caseCount, failures, requiredRatio }: Score): boolean {
  const passedCount = caseCount - failures.length;
  const isTargetMet = passedCount >= requiredRatio * caseCount;
  const ratios = `${formatPct((100 * passedCount) / caseCount)}, target ${formatPct(100 * requiredRatio, 0)}`;
  console.log(
    `  ${isTargetMet ? 'PASS' : 'FAIL'} ${name}: ${passedCount} of ${caseCount} (${ratios})`,
  );
  for (const failure of failures) console.log(`       ${failure}`);
  return isTargetMet;
}

const [dataDirectory = '', suiteName] = process.argv.slice(2);
const suites = SUITES.filter(
  ({ name, subdirectory }) =>
    name === (suiteName ?? name) && existsSync(path.join(dataDirectory, subdirectory)),
);
if (suites.length === 0) {
  console.error('Usage: npm run eval -- <directory> [suite]\nEach suite reads one subdirectory:');
  for (const { name, subdirectory } of SUITES)
    console.error(`  ${name}: <directory>/${subdirectory}`);
  process.exitCode = 2;
}
for (const { name, evaluate } of suites) {
  console.log(name);
  const scores = await evaluate(path.resolve(dataDirectory));
  if (scores.length === 0) console.log('  nothing to score');
  if (scores.map(reportScore).includes(false)) process.exitCode = 1;
}
