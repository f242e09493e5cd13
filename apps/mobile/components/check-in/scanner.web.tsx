import type { ReactNode } from 'react';
import type { ScannerProps } from './scanner';

/** expo-camera's web scanner loads its decoder from another site, so on the web codes are typed. */
export const Scanner: (props: ScannerProps) => ReactNode = () => null;
