export const NO_BREAK_SPACE = '\u00a0';

export const preventLineBreaks = (text: string) => text.replace(/ /g, NO_BREAK_SPACE);
