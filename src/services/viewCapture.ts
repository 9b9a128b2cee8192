import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCaptureService {
  /** Renders `view` to a PNG file at `outputUri` that is exactly `pixelWidth` pixels wide. */
  writePng(view: ComponentRef<typeof View>, outputUri: string, pixelWidth: number): Promise<void>;
}

/** Returns the size of an image that is `pixelWidth` wide and has the aspect ratio of `view`. */
export function getCaptureSize(view: ComponentRef<typeof View>, pixelWidth: number): PixelSize {
  const { width, height } = view.getBoundingClientRect();
  return { width: pixelWidth, height: Math.round((pixelWidth * height) / width) };
}
