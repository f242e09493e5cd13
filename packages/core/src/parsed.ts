import type { FieldProblem } from './field-problems';

export interface Refusal {
  ok: false;
  problem: FieldProblem;
  limit?: number;
}

/** What a person typed, made clean, or the reason it could not be. */
export type Parsed<Value> = { ok: true; value: Value } | Refusal;

export function accepted<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refused(problem: FieldProblem, limit?: number): Refusal {
  return { ok: false, problem, limit };
}

// Direction marks and zero-width characters ride along when text is copied out of Arabic pages.
const invisible = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const easternDigits = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Trims typed text, drops invisible marks and turns Arabic-Indic and Persian digits into Latin. */
export function cleanTyped(text: string): string {
  return text
    .replace(invisible, '')
    .replace(easternDigits, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}
