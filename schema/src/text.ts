import { z } from 'zod';

// Bidirectional overrides and isolates can make a name display as a different one.
const DIRECTION_OVERRIDE = /[\u202A-\u202E\u2066-\u2069]/;
const CONTROL_CHARACTER = /(?![\t\r\n])\p{Cc}/u;
// Half of an emoji, left by truncation. It has no UTF-8 form, so Firestore cannot store it.
const LONE_SURROGATE = /\p{Cs}/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

/** Counts Unicode code points, so that an emoji counts as one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Non-blank, trimmed text that may span several lines. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .refine(text => VISIBLE_CHARACTER.test(text), 'must not be blank')
    .refine(text => countCharacters(text) <= maxLength, `must not exceed ${maxLength} characters`)
    .refine(text => !CONTROL_CHARACTER.test(text), 'must not contain control characters')
    .refine(text => !LONE_SURROGATE.test(text), 'must not contain a lone surrogate')
    .meta({ minLength: 1, maxLength });
}

/** Non-blank text on one line: each run of white space becomes one space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength)
    .overwrite(text => text.replace(/\s+/g, ' '))
    .refine(text => !DIRECTION_OVERRIDE.test(text), 'must not contain direction overrides');
}

const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

/** Removes case and accents, for comparing names. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[ßæœøłđı]/g, letter => UNDECOMPOSED_LETTERS[letter] ?? letter);
}
