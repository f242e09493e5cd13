import type { ReactNode } from 'react';
import type { ScannerProps } from './scanner';

/** expo-camera's web scanner loads its decoder from another site, so on the web codes are typed. */
export function Scanner(_props: ScannerProps): ReactNode {
  return null;
}
