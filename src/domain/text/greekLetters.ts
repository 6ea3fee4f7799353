const NAMES =
  'alpha beta gamma delta varepsilon epsilon zeta eta theta vartheta iota kappa lambda mu nu xi pi rho sigma tau upsilon varphi phi chi psi omega Gamma Delta Theta Lambda Xi Pi Sigma Phi Psi Omega';
const CHARACTERS = 'αβγδεϵζηθϑικλμνξπρστυφϕχψωΓΔΘΛΞΠΣΦΨΩ';

/** Each letter's TeX command name and Unicode character. */
export const GREEK_LETTERS = NAMES.split(' ').map((name, index) => ({
  name,
  character: CHARACTERS[index],
}));
