import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

// A Modal is a presented view controller, and iOS refuses to present another (a dialog, a picker,
// the share sheet) while one is being dismissed. A window overlay has no such restriction.
export function OverlayWindow({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}
