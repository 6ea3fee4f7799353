export const LAB_TYPES = ['projectile', 'pendulum', 'incline'] as const;

export type LabType = (typeof LAB_TYPES)[number];
