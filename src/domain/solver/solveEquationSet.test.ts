import {
  getAnswers,
  getEquationSet,
  getErrorText,
  getWorkedSolution,
  solveProblem,
} from '@test/helpers/solveProblem';

const motion = getEquationSet('constant-acceleration');
const projectile = getEquationSet('projectile');

function listChainSymbols(unknown: string, inputs: Record<string, string>) {
  const result = solveProblem(motion, unknown, inputs);
  return result.ok ? result.steps.map((step) => step.variable.symbol) : [];
}

describe('chains', () => {
  it('takes one step when one formula is enough', () => {
    expect(listChainSymbols('s', { u: '1', a: '2', t: '3' })).toEqual(['s']);
  });

  it('leaves out every step that the unknown does not need', () => {
    expect(listChainSymbols('s', { u: '1', F: '4', m: '2', t: '3' })).toEqual(['a', 's']);
  });

  it('takes independent steps in the order of their variables', () => {
    const heating = getEquationSet('ice-to-steam');
    const steps = ['Q_1', 'Q_2', 'Q_3', 'Q_4', 'Q_5', 'Q_s'].map((symbol) => ({
      variable: { symbol },
    }));
    expect(solveProblem(heating, 'Q_s', heating.example.inputs)).toMatchObject({ steps });
  });

  it('treats a blank field as not given', () => {
    expect(getAnswers(motion, 'v', { u: '0', a: '9.8', t: '2.0', s: '  ' })).toEqual(['20 m/s']);
  });

  it('rounds only at the end', () => {
    // With a rounded to 0.33 m/s², s would be 13 m.
    const inputs = { u: '0', F: '1.0', m: '3.0', t: '9.0' };
    expect(getAnswers(motion, 's', inputs)).toEqual(['14 m']);
  });

  it('takes the figure count only from inputs that the chain uses', () => {
    const inputs = { u: '1.000', a: '2.000', t: '3.000', m: '5' };
    expect(getAnswers(motion, 'v', inputs)).toEqual(['7.000 m/s']);
  });

  it.each<[string, string, Record<string, string>, string]>([
    ['spring-oscillator', 'T', { v_max: '1.20', a_max: '6.00' }, '1.26 s'],
    ['battery-and-load', 'eta', { r: '1.0', R: '4.0' }, '80%'],
    ['battery-and-load', 'I', { emf: '1.5', r: '0.30', R: '0' }, '5.0 A'],
  ])('solves %s for %s from %j', (id, unknown, inputs, expected) => {
    expect(getAnswers(getEquationSet(id), unknown, inputs)).toEqual([expected]);
  });

  it('goes around a step that is 0/0', () => {
    expect(getAnswers(motion, 't', { u: '5.0', v: '5.0', a: '0', s: '10' })).toEqual(['2.0 s']);
  });
});

describe('roots', () => {
  const upwardThrow = { s: '15.0', u: '20.0', F: '-19.6', m: '2.00' };

  it('follows every physical root', () => {
    expect(getAnswers(motion, 'v', upwardThrow)).toEqual(['10.3 m/s', '−10.3 m/s']);
  });

  it('lists the other quantities in the order of the roots', () => {
    const { otherQuantities } = getWorkedSolution(motion, 'v', upwardThrow);
    expect(otherQuantities.map(({ equation }) => equation.plain)).toEqual(
      expect.arrayContaining(['a = −9.80 m/s²', 't = 0.990 s or 3.09 s', 'P = −297 W or −95.1 W']),
    );
  });

  it('drops a root that would need a negative time', () => {
    expect(getAnswers(motion, 'v', { u: '0', a: '-9.81', s: '-20.0' })).toEqual(['−19.8 m/s']);
  });

  it('gives both signs of a velocity that is known from its kinetic energy', () => {
    const answers = getAnswers(getEquationSet('sticking-collision'), 'u_1', {
      m_1: '2.0',
      K_1: '9.0',
    });
    expect(answers).toEqual(['3.0 m/s', '−3.0 m/s']);
  });

  it('answers when an optional quantity does not exist', () => {
    const inputs = { n_1: '1.00', n_2: '2.00', theta_1: '90.0°' };
    expect(getAnswers(getEquationSet('refraction'), 'theta_2', inputs)).toEqual(['30.0°']);
  });

  it('answers when another quantity is infinite', () => {
    const inputs = { f: '10 cm', d_o: '10 cm' };
    expect(solveProblem(getEquationSet('thin-lens'), 'P', inputs)).toMatchObject({
      roots: [{ siValue: 10 }],
    });
  });

  it('names the limit that the inputs would break', () => {
    const { detail } = getErrorText(motion, 's', { u: '0', v: '25', a: '-2.0' });
    expect(detail).toContain('t must be at least 0 s');
  });

  it('has no real solution for a height that is never reached', () => {
    const inputs = { v_0: '20', theta: '30°', y: '50', g: '9.81' };
    expect(getErrorText(projectile, 't', inputs).message).toBe('No real solution');
  });
});

describe('too few inputs', () => {
  it('names each quantity that would be enough', () => {
    expect(getErrorText(motion, 's', { u: '0', v: '25' })).toEqual({
      message: 'Not enough to find s yet',
      detail: 'Any one of these would be enough: a (Acceleration) or t (Time).',
    });
  });

  it('says when one more would not be enough', () => {
    expect(getErrorText(motion, 's', { u: '0' }).detail).toContain('at least two more');
  });
});

describe('a variable that cancels', () => {
  const incline = getEquationSet('block-up-incline');
  const coasting = { theta: '30.0°', mu: '0', F: '0', g: '10.0', u: '6.00', v: '0' };

  it('answers without it, and says which value the steps use', () => {
    expect(getWorkedSolution(incline, 's', coasting).results).toMatchObject([
      { quantity: { plain: '3.60 m' }, notes: [{ plain: expect.stringContaining('1 kg') }] },
    ]);
  });

  it('lists no other quantity that depends on it', () => {
    const { otherQuantities } = getWorkedSolution(incline, 's', coasting);
    expect(otherQuantities.map(({ variable }) => variable.symbol)).toEqual([
      'a',
      'f',
      'h',
      't',
      'W',
      'W_f',
    ]);
  });

  it('can be a length', () => {
    const inputs = { m: '2.0', M: '8.0', k: '1/2', g: '9.9' };
    expect(getAnswers(getEquationSet('mass-unwinding-wheel'), 'a', inputs)).toEqual(['3.3 m/s²']);
  });

  it('is not a mass that only dwarfs an electron', () => {
    const inputs = { u_1: '500', m_2: '9.11e-31', u_2: '0' };
    expect(getErrorText(getEquationSet('sticking-collision'), 'v', inputs).detail).toContain(
      'First mass',
    );
  });

  it('is not a length that may be the zero factor of a product', () => {
    const inputs = { E_p: '0', g: '9.81' };
    expect(getErrorText(getEquationSet('brake-heating'), 'M', inputs).message).toContain(
      'Not enough',
    );
  });

  it('asks for it when the answer depends on it', () => {
    expect(getErrorText(incline, 'N', coasting).detail).toContain('m (Mass)');
  });
});

describe('redundant inputs', () => {
  // With a = 9.8 and t = 2.0, v lies between 9.75 × 1.95 = 19.01 and 9.85 × 2.05 = 20.19.
  it.each(['19', '19.6', '20', '20.2'])('accepts v = %s, which rounding explains', (v) => {
    expect(solveProblem(motion, 's', { u: '0', a: '9.8', t: '2.0', v }).ok).toBe(true);
  });

  it.each(['18', '20.3', '25'])('rejects v = %s and names only the conflicting inputs', (v) => {
    const result = solveProblem(motion, 's', { u: '0', a: '9.8', t: '2.0', v, m: '3.0' });
    const conflictingVariables = ['u', 'v', 'a', 't'].map((symbol) => ({ symbol }));
    expect(result).toMatchObject({ error: { code: 'contradiction', conflictingVariables } });
  });

  it('rejects the same values when they are typed with more figures', () => {
    const { message } = getErrorText(motion, 's', { u: '0', a: '9.80', t: '2.00', v: '20.0' });
    expect(message).toBe('These values contradict each other');
  });

  it('finds a contradiction that the chain does not touch', () => {
    const inputs = { u: '0', a: '2.0', t: '3.0', m: '5.0', F: '99' };
    expect(solveProblem(motion, 'v', inputs)).toMatchObject({ error: { code: 'contradiction' } });
  });

  it('rejects a distance covered in no time', () => {
    const inputs = { d_1: '5.0', t_1: '0', v_1: '3.0', d_2: '1.0' };
    const result = solveProblem(getEquationSet('two-part-trip'), 'd', inputs);
    expect(result).toMatchObject({ error: { code: 'contradiction' } });
  });

  it('accepts a rounded greatest height that is just out of reach', () => {
    const inputs = { u: '20.0', a: '-9.80', s: '20.41', v: '0' };
    expect(getAnswers(motion, 't', inputs)).toEqual(['2.04 s']);
  });
});
