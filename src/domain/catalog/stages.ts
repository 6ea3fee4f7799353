export const STAGES = [
  'middle-school',
  'high-school',
  'intro-university',
  'advanced-university',
] as const;

export type Stage = (typeof STAGES)[number];

export const STAGE_LABELS: Record<Stage, string> = {
  'middle-school': 'Middle school',
  'high-school': 'High school',
  'intro-university': 'Intro university',
  'advanced-university': 'Advanced university',
};
