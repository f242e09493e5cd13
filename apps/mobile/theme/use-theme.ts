import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}
