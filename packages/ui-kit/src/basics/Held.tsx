import { memo, type ReactNode } from 'react';

interface HeldProps {
  /** Something covers the children, so they stay as they were last drawn, if they ever were. */
  covered: boolean;
  children: ReactNode;
}

/** Spares what she cannot see from being drawn. It catches up when it is uncovered. */
export const Held = memo(
  ({ covered, children }: HeldProps): ReactNode => !covered && children,
  (drawn, next) => next.covered || (!drawn.covered && next.children === drawn.children),
);
