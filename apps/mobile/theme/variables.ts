import { palettes, type Scheme } from './palette';

function className(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}

function channels(hex: string): string {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
}

/** Tailwind's colours point at variables, so one class serves both schemes. */
export const classColors: Record<string, string> = Object.fromEntries(
  Object.keys(palettes.light)
    .map(className)
    .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

export function colorVariables(scheme: Scheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, hex]) => [
      `--color-${className(name)}`,
      channels(hex),
    ]),
  );
}
