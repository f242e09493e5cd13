import type { Config } from 'tailwindcss';
import { classColors } from './theme/variables';

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', white: '#FFFFFF', black: '#000000', ...classColors },
  },
} satisfies Config;
