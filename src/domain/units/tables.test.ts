import codata from '@test/fixtures/codata-2022.json';

import { commonValues } from './commonValues';
import { constants, type ConstantId } from './constants';
import { convertToSi } from './convertUnit';
import { findDefaultKind } from './findDefaultKind';
import { getUnit } from './getUnit';
import { parseQuantity } from './parseQuantity';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import { defineVariable } from './variable';

describe.each(Object.keys(quantityKinds) as QuantityKindId[])('quantity kind %s', (kind) => {
  const { siUnit, allowedUnits } = quantityKinds[kind];

  it('has a coherent SI unit of its dimension', () => {
    expect(convertToSi(1, siUnit, kind)).toBe(1);
  });

  it('lists canonical unit ids', () => {
    expect(allowedUnits.map((unitId) => getUnit(unitId).id)).toEqual(allowedUnits);
  });
});

describe('constants', () => {
  it.each(Object.entries(constants))(
    'gives %s in a coherent SI unit',
    (_, { unitId, dimension }) => {
      expect(getUnit(unitId)).toMatchObject({ factor: 1, dimension });
    },
  );

  it.each(Object.entries(codata.values))('matches CODATA 2022 for %s', (constantId, expected) => {
    expect(constants[constantId as ConstantId].value / expected).toBeCloseTo(1, 13);
  });

  const c = constants.speedOfLight.value;
  const h = constants.planckConstant.value;
  const e = constants.elementaryCharge.value;
  const k = constants.boltzmannConstant.value;
  const alpha = constants.fineStructureConstant.value;
  const electronMass = constants.electronMass.value;
  const hBar = h / (2 * Math.PI);
  const sigma = (Math.PI ** 2 * k ** 4) / (60 * hBar ** 3 * c ** 2);
  const electronRadius = (alpha * hBar) / (electronMass * c);

  it.each<[ConstantId, number]>([
    ['reducedPlanckConstant', hBar],
    ['gasConstant', k * constants.avogadroConstant.value],
    ['faradayConstant', e * constants.avogadroConstant.value],
    ['stefanBoltzmannConstant', sigma],
    ['radiationConstant', (4 * sigma) / c],
    ['wienConstant', (h * c) / (4.965114231744 * k)],
    ['wienFrequencyConstant', (2.821439372122 * k) / h],
    ['magneticFluxQuantum', h / (2 * e)],
    ['conductanceQuantum', (2 * e ** 2) / h],
    ['vonKlitzingConstant', h / e ** 2],
    ['lorenzNumber', ((Math.PI * k) / e) ** 2 / 3],
    ['vacuumPermittivity', e ** 2 / (2 * alpha * h * c)],
    ['vacuumPermeability', (2 * alpha * h) / (e ** 2 * c)],
    ['vacuumImpedance', (2 * alpha * h) / e ** 2],
    ['coulombConstant', (alpha * hBar * c) / e ** 2],
    ['rydbergConstant', (alpha ** 2 * electronMass * c) / (2 * h)],
    ['rydbergEnergy', (electronMass * (alpha * c) ** 2) / 2],
    ['bohrRadius', hBar / (alpha * electronMass * c)],
    ['comptonWavelength', h / (electronMass * c)],
    ['classicalElectronRadius', electronRadius],
    ['thomsonCrossSection', (8 * Math.PI * electronRadius ** 2) / 3],
    ['bohrMagneton', (e * hBar) / (2 * electronMass)],
    ['nuclearMagneton', (e * hBar) / (2 * constants.protonMass.value)],
  ])('agrees with the defining relation of %s', (constantId, expected) => {
    expect(constants[constantId].value / expected).toBeCloseTo(1, 10);
  });
});

it.each(Object.entries(commonValues))('parses every common value of %s', (_, values) => {
  const rejectedValues = values.filter((value) => {
    const kind = findDefaultKind(getUnit(value.unitId)) ?? 'number';
    return !parseQuantity(value, defineVariable('x', 'Quantity', kind)).ok;
  });
  expect(rejectedValues).toEqual([]);
});
