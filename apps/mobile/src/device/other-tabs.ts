import type { OnStoredElsewhere } from './types';

/** A phone runs one copy of the app. */
export const onStoredElsewhere: OnStoredElsewhere = () => () => undefined;
