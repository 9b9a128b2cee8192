import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';

const CONTENT_MARGIN = 16;

/** Returns the bottom padding that lets a tab's content scroll clear of the tab bar and timer bar. */
export function useTabBarInset(): number {
  return useBottomTabBarHeight() + CONTENT_MARGIN;
}
