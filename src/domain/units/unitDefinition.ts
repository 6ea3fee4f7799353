import type { QuantityKindId } from './quantityKinds';

export type UnitDefinition = {
  /** ASCII spelling. */
  id: string;
  symbol: string;
  /** Overrides `symbol` inside `\mathrm{}`. */
  tex?: string;
  name: string;
  pluralName: string;
  /** The default kind, which also supplies the dimension. */
  kind: QuantityKindId;
  /** SI value = value × factor + offset. */
  factor: number;
  offset: number;
  isPrefixable: boolean;
  /** Counts whole turns: 2π in an angle, and one cycle in a frequency. */
  isRevolution: boolean;
  /** Other symbols, matched case-sensitively first. */
  aliases: readonly string[];
  /** Other singular names, matched in any case and with a plural s. */
  otherNames: readonly string[];
};

export function defineUnit(
  id: string,
  name: string,
  kind: QuantityKindId,
  factor: number,
  options: Partial<UnitDefinition> = {},
): UnitDefinition {
  return {
    id,
    symbol: id,
    name,
    pluralName: `${name}s`,
    kind,
    factor,
    offset: 0,
    isPrefixable: false,
    isRevolution: false,
    aliases: [],
    otherNames: [],
    ...options,
  };
}
