import { useLayoutEffect, type ReactNode } from 'react';
import type { SchemeRootProps } from './scheme-root';
import { colorVariables } from './variables';

/** The colours go on the document, because sheets are drawn outside the app's own element. */
export function SchemeRoot({ scheme, children }: SchemeRootProps): ReactNode {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, value] of Object.entries(colorVariables(scheme)))
      style.setProperty(name, value);
  }, [scheme]);
  return children;
}
