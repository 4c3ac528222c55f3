import Papa from 'papaparse';

import { roundHalfUp } from '@core/math';
import type { Bean } from '@domain/beans/bean';
import type { LogNames } from '@domain/logs/log-names';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { calculateDevelopmentRatioPct, calculateWeightLossPct } from '@domain/roast/roast-metrics';
import type { Catalog, LogWriter } from '@domain/transfer/file-formats';

import { createExportNames } from './export-names';

type Cell = string | number | null | undefined;
type CellGetter = (log: CompletedRoast, bean: Bean | undefined, names: LogNames) => Cell;

const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** papaparse applies it to strings only, so a negative number stays a number. */
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

const COLUMNS: Record<string, CellGetter> = {
  batch_number: (log) => log.batchNumber,
  started_at_utc: (log) => log.startedAt,
  state: (log) => log.state,
  bean: (log, _bean, names) => names.getBeanName(log),
  bean_origin: (_log, bean) => bean?.origin,
  bean_density: (_log, bean) => bean?.density,
  bean_process: (_log, bean) => bean?.process,
  bean_moisture_pct: (_log, bean) => bean?.moisturePct,
  profile: (log, _bean, names) => names.getProfileName(log),
  // Two decimals tell apart any two temperatures that were typed in tenths of a degree Fahrenheit.
  temperature_c: (log) => (log.weatherTempC === null ? null : roundHalfUp(log.weatherTempC, 2)),
  humidity_pct: (log) => log.weatherHumidityPct,
  weather_source: (log) => log.weatherSource,
  difficulty_index: (log) => log.difficultyIndex,
  plan_basis: (log) => log.planBasis,
  base_total_sec: (log) => log.baseTotalSec,
  planned_drying_sec: (log) => log.plannedDryingSec,
  planned_maillard_sec: (log) => log.plannedMaillardSec,
  planned_development_sec: (log) => log.plannedDevelopmentSec,
  target_development_pct: (log) => log.targetDevelopmentPct,
  actual_drying_sec: (log) => log.actualDryingSec,
  actual_maillard_sec: (log) => log.actualMaillardSec,
  actual_development_sec: (log) => log.actualDevelopmentSec,
  dry_end_sec: (log) => log.dryEndSec,
  first_crack_sec: (log) => log.firstCrackSec,
  second_crack_sec: (log) => log.secondCrackSec,
  total_sec: (log) => log.totalSec,
  development_ratio_pct: calculateDevelopmentRatioPct,
  charge_weight_g: (log) => log.chargeWeightG,
  end_weight_g: (log) => log.endWeightG,
  weight_loss_pct: calculateWeightLossPct,
  level_reached: (log) => log.levelReached,
  rating: (log) => log.rating,
  notes: (log) => log.notes,
  entry_source: (log) => log.entrySource,
  id: (log) => log.id,
};

function formatRows(rows: Cell[][]): string {
  return Papa.unparse(rows, { newline: NEWLINE, escapeFormulae: FORMULA_PREFIX }) + NEWLINE;
}

export function createCsvWriter(catalog: Catalog): LogWriter {
  const names = createExportNames(catalog);
  const beansById = new Map<string | null, Bean>(catalog.beans.map((bean) => [bean.id, bean]));
  const cellGetters = Object.values(COLUMNS);

  function createRow(log: CompletedRoast): Cell[] {
    const bean = beansById.get(log.beanId);
    return cellGetters.map((getCell) => getCell(log, bean, names));
  }
  return {
    formatBatch: (logs) => formatRows(logs.map(createRow)),
    joinBatches: (batches) => BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]) + batches.join(''),
  };
}
