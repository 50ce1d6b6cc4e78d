import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no hardware keys to listen to; the web build has its own version of this hook. */
export function useHardwareKeys(_pad: RefObject<View | null>, _onKey: (key: string) => void): void {}
