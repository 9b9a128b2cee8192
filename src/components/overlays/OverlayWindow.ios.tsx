import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useIsTopLayer } from './LayerStack';

// A Modal is a presented view controller, and iOS refuses to present another (a dialog, a picker,
// the share sheet) while one is being dismissed. A window overlay has no such restriction.
export function OverlayWindow({ children }: { children: ReactNode }): ReactNode {
  // Window overlays are siblings, and VoiceOver ignores every sibling of a modal view.
  const isTopLayer = useIsTopLayer();
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isTopLayer}>
      {/* Touches bubble through the React tree, so an unhandled one would reach the screen. */}
      <View onStartShouldSetResponder={() => true} className="flex-1">
        {children}
      </View>
    </FullWindowOverlay>
  );
}
