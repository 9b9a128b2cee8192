import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCaptureService {
  /** Renders `view` to a PNG file of `size` pixels at `outputUri`. */
  writePng(view: ComponentRef<typeof View>, outputUri: string, size: PixelSize): Promise<void>;
}
