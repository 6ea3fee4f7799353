import type { SolverModel } from '@/domain/problems/problem';
import type { SolveRecord } from '@/domain/records/solveRecord';
import { findConversionById } from '@/domain/units/convertUnit';
import type { Variable } from '@/domain/units/variable';

import { findEquationSet } from '../equationSetCatalog';
import { findFormula } from '../formulaCatalog';

export type HistoryEntry = {
  record: SolveRecord;
  model: SolverModel;
  unknown: Variable;
  timestamp: number;
};

function resolveRecord(record: SolveRecord): HistoryEntry | null {
  const model = record.formulaId
    ? findFormula(record.formulaId)
    : findEquationSet(record.equationSetId ?? '');
  const unknown = model?.variables.find(({ symbol }) => symbol === record.unknown);
  if (!model || !unknown || !findConversionById(record.resultUnit, unknown.kind)) return null;
  return { record, model, unknown, timestamp: Date.parse(record.createdAt) };
}

/** Newest first. Omits a record whose model, unknown or result unit is not in the catalog. */
export function listHistoryEntries(records: readonly SolveRecord[]): HistoryEntry[] {
  return records
    .flatMap((record) => resolveRecord(record) ?? [])
    .reverse()
    .sort((first, second) => second.timestamp - first.timestamp);
}
