import { Dimensions } from 'react-native';

/** Whether the phone's text is so large that what stands side by side must stand one under another. */
export function hasLargeText(): boolean {
  return Dimensions.get('window').fontScale >= 1.5;
}
