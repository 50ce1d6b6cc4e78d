import isEqual from 'fast-deep-equal/es6/react';
import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';

type Handler = (...args: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): boolean => name.startsWith('on') && typeof value === 'function';

/**
 * Draws a component again only when its props differ in value. A new `on…` function is no difference, and the latest
 * one is what gets called, so a screen can write its rows inline and still draw only those that changed.
 */
export function steady<Props extends object>(Component: (props: Props) => ReactNode): (props: Props) => ReactNode {
  const Memoised = memo(Component, isEqual);

  return function Steady(props) {
    const latest = useRef(props as Record<string, Handler | undefined>);
    useLayoutEffect(() => {
      latest.current = props as Record<string, Handler | undefined>;
    });
    const [relayOf] = useState(() => {
      const relays: Record<string, Handler> = {};
      return (name: string) => (relays[name] ??= (...args) => latest.current[name]?.(...args));
    });
    const relayed = Object.entries(props).map(([name, value]) => [
      name,
      isHandler(name, value) ? relayOf(name) : value,
    ]);
    return <Memoised {...Object.fromEntries(relayed)} />;
  };
}
