import type { Formula } from '@/domain/solver/formula';
import { quantityKinds, type QuantityKindId } from '@/domain/units/quantityKinds';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

/** Kinds that a learner treats as one quantity, such as length, displacement and wavelength. */
export type QuantityGroup = {
  /** The first kind of the group. */
  id: QuantityKindId;
  label: string;
  siUnit: string;
  /** The labels of the other kinds. */
  otherLabels: string[];
  /** The names that formulas give to variables of the group. */
  variableNames: string[];
};

const kindIds = Object.keys(quantityKinds) as QuantityKindId[];
const groupIdCache = new Map<QuantityKindId, QuantityKindId>();

function findGroupId(kind: QuantityKindId): QuantityKindId {
  const { siUnit } = quantityKinds[kind];
  // Pure numbers have nothing in common, and a temperature change converts without an offset.
  if (siUnit === DIMENSIONLESS_UNIT_ID || kind === 'temperatureDifference') return kind;
  if (kind === 'gravitationalField') return 'acceleration';
  return kindIds.find((other) => quantityKinds[other].siUnit === siUnit) ?? kind;
}

export function getGroupId(kind: QuantityKindId): QuantityKindId {
  const groupId = groupIdCache.get(kind) ?? findGroupId(kind);
  groupIdCache.set(kind, groupId);
  return groupId;
}

/** Lists every group, those that `formulas` use most first. */
export function listQuantityGroups(formulas: readonly Formula[]): QuantityGroup[] {
  const groups = new Map<QuantityKindId, QuantityGroup>();
  for (const kind of kindIds) {
    const { label, siUnit } = quantityKinds[kind];
    const group = groups.get(getGroupId(kind));
    if (!group) groups.set(kind, { id: kind, label, siUnit, otherLabels: [], variableNames: [] });
    else if (!label.toLowerCase().includes(group.label.toLowerCase()))
      group.otherLabels.push(label);
  }
  for (const { kind, name } of formulas.flatMap((formula) => formula.variables)) {
    groups.get(getGroupId(kind))?.variableNames.push(name);
  }
  return [...groups.values()].sort(
    (first, second) => second.variableNames.length - first.variableNames.length,
  );
}
