// Matches an escaped dollar sign or a TeX span, which stay as they are, or else a placeholder
// together with any indefinite article before it.
const TOKEN_PATTERN = /\\\$|\$(?:\\.|[^$\\])+\$|(?:(^A|[.?!] A| a)n? )?\{(\w+)\}/g;
// Numbers that are read as "eight...", "eleven" or "eighteen".
const VOWEL_NUMBER_PATTERN = /^(8|1[18](\d{3})?(\D|$))/;

/** Replaces each {placeholder} outside TeX, and makes "a" or "an" agree with a number after it. */
export function fillPrompt(prompt: string, texts: Readonly<Record<string, string>>): string {
  return prompt.replace(TOKEN_PATTERN, (token, article?: string, name?: string) => {
    if (!name) return token;
    const text = texts[name];
    if (text === undefined) throw new Error(`Placeholder {${name}} is not a parameter`);
    if (!article || !/^[\d−]/.test(text)) return token.slice(0, token.indexOf('{')) + text;
    return `${article}${VOWEL_NUMBER_PATTERN.test(text) ? 'n' : ''} ${text}`;
  });
}

export function listPlaceholders(prompt: string): string[] {
  return Array.from(prompt.matchAll(TOKEN_PATTERN)).flatMap(([, , name]) => name ?? []);
}
