export const MINUTES_PER_TASK = 15;
export const REVIEW_DAY_COUNT = 2;
export const MAX_NAME_LENGTH = 60;
export const MIN_DAILY_MINUTES = 5;
export const MAX_DAILY_MINUTES = 240;
export const MAX_YEARS_AHEAD = 2;
