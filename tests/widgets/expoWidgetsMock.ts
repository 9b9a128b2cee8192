interface StoredWidget {
  layout: string;
  initialProps: object;
  timeline: { date: Date; props: object }[];
}

const storedWidgets = new Map<string, StoredWidget>();

/** Replaces the function of expo-widgets, storing in memory what it stores for the native widget. */
export function createWidget(name: string, layout: string, initialProps: object) {
  const widget: StoredWidget = { layout, initialProps, timeline: [] };
  storedWidgets.set(name, widget);
  return {
    updateTimeline(timeline: StoredWidget['timeline']) {
      widget.timeline = timeline;
    },
    updateSnapshot(props: object) {
      widget.timeline = [{ date: new Date(0), props }];
    },
  };
}

export function clearWidgetTimelines() {
  for (const widget of storedWidgets.values()) widget.timeline = [];
}

/** Returns the layout and props that the system renders for the widget `name` at the time `now`. */
export function readStoredWidget(name: string, now: Date) {
  const { layout, initialProps, timeline } = storedWidgets.get(name);
  return { layout, props: timeline.findLast(({ date }) => date <= now)?.props ?? initialProps };
}
