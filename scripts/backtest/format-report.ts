import type { BacktestResult } from './run-backtest';

const BEFORE_ROAST_TARGET_PCT = 25;
const AFTER_DRY_END_TARGET_PCT = 40;

function formatRow(label: string, formulaSec: number, historySec: number): string {
  return `${label.padEnd(20)}${formulaSec.toFixed(1).padStart(7)} s${historySec.toFixed(1).padStart(9)} s`;
}

function formatComparison(historySec: number, baselineSec: number, targetPct: number): string {
  if (baselineSec === 0) return 'the formula has no error';
  const reductionPct = 100 * (1 - historySec / baselineSec);
  const change = `${Math.abs(reductionPct).toFixed(1)} % ${reductionPct < 0 ? 'above' : 'below'}`;
  return `${change} ${baselineSec.toFixed(1)} s (target ${targetPct} % below: ${reductionPct >= targetPct ? 'met' : 'missed'})`;
}

/** Both targets are relative to the formula's error before the roast. */
export function formatReport({ scoredRoastCount, formula, history }: BacktestResult): string {
  const beforeRoastComparison = formatComparison(
    history.beforeRoastSec,
    formula.beforeRoastSec,
    BEFORE_ROAST_TARGET_PCT,
  );
  const afterDryEndComparison = formatComparison(
    history.afterDryEndSec,
    formula.beforeRoastSec,
    AFTER_DRY_END_TARGET_PCT,
  );
  return [
    `Mean absolute first-crack error, walk-forward. Roasts scored: ${scoredRoastCount}`,
    '',
    `${''.padEnd(22)}Formula    History`,
    `${formatRow('Before the roast', formula.beforeRoastSec, history.beforeRoastSec)}   ${beforeRoastComparison}`,
    `${formatRow('Dry end known', formula.afterDryEndSec, history.afterDryEndSec)}   ${afterDryEndComparison}`,
  ].join('\n');
}
