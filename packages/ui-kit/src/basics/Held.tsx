import { memo, type ReactNode } from 'react';

interface HeldProps {
  /** Something covers the children, so they stay as they were last drawn. */
  covered: boolean;
  children: ReactNode;
}

/** Spares what she cannot see from being drawn again. It catches up when it is uncovered. */
export const Held = memo(
  ({ children }: HeldProps): ReactNode => children,
  (drawn, next) => next.covered || next.children === drawn.children,
);
