import type { ReactNode } from 'react';

import { Grid } from './Grid';
import { useScaledWidth } from './useScaledWidth';

const MIN_INLINE_WIDTH = 350;

/** Two fields beside each other, or below each other in a narrow window. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return <Grid columnCount={useScaledWidth() >= MIN_INLINE_WIDTH ? 2 : 1}>{children}</Grid>;
}
