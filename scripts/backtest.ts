import { readFileSync } from 'node:fs';

import { formatReport } from './backtest/format-report';
import { parseHistoryCsv } from './backtest/parse-history-csv';
import { runBacktest } from './backtest/run-backtest';

function createReport(filePath: string): string {
  const roasts = parseHistoryCsv(readFileSync(filePath, 'utf8'));
  const result = runBacktest(roasts);
  if (result === null) {
    throw new Error(
      `No roast to score among ${roasts.length}. Expected at least 6 roasts with actualDryingSec and actualMaillardSec`,
    );
  }
  return formatReport(result);
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run backtest -- FILE\nFILE is a CSV file of roasts; docs/plans.md lists its columns.');
  process.exitCode = 2;
} else {
  try {
    console.log(createReport(filePath));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
