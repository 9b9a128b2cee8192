import { use, useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/ServicesContext';

import { createLayer, LayerContext, type Layer, type ViewRef } from './layer';

/** A screen reader picks its own focus when a window changes, which overrides an earlier request. */
const FOCUS_DELAY_MS = 300;

interface LayerStack {
  topLayer: Layer;
  /** Returns a function that removes `layer`. */
  pushLayer(layer: Layer): () => void;
}

const [LayerStackContext, useLayerStack] = createRequiredContext<LayerStack>('LayerStackContext');

/** Tracks the open overlays, and moves the screen reader's focus when one opens or closes. */
export function LayerStackProvider({ children }: { children: ReactNode }): ReactNode {
  const { screenReader } = useServices();
  const [rootLayer] = useState(createLayer);
  const [overlayLayers, setOverlayLayers] = useState<Layer[]>([]);
  const topLayer = overlayLayers.at(-1) ?? rootLayer;

  useEffect(() => {
    // At launch nothing has been pressed, so there is no focus to restore.
    if (topLayer === rootLayer && rootLayer.getFocusTarget() === null) return;
    const timeoutId = setTimeout(() => {
      const view = topLayer.getFocusTarget();
      if (view !== null) screenReader.moveFocus(view);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [topLayer, rootLayer, screenReader]);

  const pushLayer = useCallback((layer: Layer) => {
    setOverlayLayers((layers) => [...layers, layer]);
    return () => setOverlayLayers((layers) => layers.filter((openLayer) => openLayer !== layer));
  }, []);
  const stack = useMemo(() => ({ topLayer, pushLayer }), [topLayer, pushLayer]);

  return (
    <LayerStackContext value={stack}>
      <LayerContext value={rootLayer}>{children}</LayerContext>
    </LayerStackContext>
  );
}

interface OverlayLayerProps {
  initialFocusRef: ViewRef;
  children: ReactNode;
}

/** Puts `children` in a new top layer while it is mounted. */
export function OverlayLayer({ initialFocusRef, children }: OverlayLayerProps): ReactNode {
  const { pushLayer } = useLayerStack();
  const [layer] = useState(() => createLayer(initialFocusRef));
  useEffect(() => pushLayer(layer), [pushLayer, layer]);
  return <LayerContext value={layer}>{children}</LayerContext>;
}

/** Returns whether no overlay covers the calling component. */
export function useIsTopLayer(): boolean {
  return useLayerStack().topLayer === use(LayerContext);
}
