export const BRANCHES = [
  'mechanics',
  'heat-fluids',
  'waves-light',
  'electromagnetism',
  'modern',
] as const;

export type Branch = (typeof BRANCHES)[number];

export const BRANCH_LABELS: Record<Branch, string> = {
  mechanics: 'Mechanics',
  'heat-fluids': 'Heat and fluids',
  'waves-light': 'Waves and light',
  electromagnetism: 'Electricity and magnetism',
  modern: 'Modern physics',
};
