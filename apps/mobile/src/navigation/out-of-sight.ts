import { Platform, type ViewStyle } from 'react-native';

/** Takes a covered tab out of a browser's focus order while it keeps its size. A phone detaches it anyway. */
export const outOfSight = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });
