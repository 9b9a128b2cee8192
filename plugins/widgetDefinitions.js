const IOS_LAYOUT = './src/services/device/widgets/updateWidgets.ios.ts';
const ANDROID_LAYOUT = './src/services/device/widgets/updateWidgets.ts';

const HOME_SCREEN = {
  supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'],
  initialLayout: IOS_LAYOUT,
};
const LOCK_SCREEN = {
  supportedFamilies: ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
  initialLayout: IOS_LAYOUT,
};
const SMALL = {
  targetCellWidth: 2,
  targetCellHeight: 2,
  minWidth: 110,
  minHeight: 110,
  resizeMode: 'none',
  initialLayout: ANDROID_LAYOUT,
};
const MEDIUM = { ...SMALL, targetCellWidth: 4, minWidth: 250 };

/** `textKey` selects the gallery text under `widgets` in a catalogue. Null omits a platform. */
const WIDGET_DEFINITIONS = [
  { name: 'HomeScreenBook', textKey: 'currentBook', ios: HOME_SCREEN, android: null },
  { name: 'HomeScreenGoal', textKey: 'goal', ios: HOME_SCREEN, android: null },
  { name: 'LockScreenBook', textKey: 'currentBook', ios: LOCK_SCREEN, android: null },
  { name: 'LockScreenGoal', textKey: 'goal', ios: LOCK_SCREEN, android: null },
  { name: 'SmallBook', textKey: 'currentBook', ios: null, android: SMALL },
  { name: 'MediumBook', textKey: 'currentBook', ios: null, android: MEDIUM },
  { name: 'SmallGoal', textKey: 'goal', ios: null, android: SMALL },
  { name: 'MediumGoal', textKey: 'goal', ios: null, android: MEDIUM },
];

/** expo-widgets starts a widget's Android resource names with its `name` in snake case. */
const ANDROID_WIDGETS = WIDGET_DEFINITIONS.filter(({ android }) => android !== null).map(
  ({ name, textKey }) => ({
    textKey,
    resourcePrefix: name.replace(/\B[A-Z]/g, '_$&').toLowerCase(),
  }),
);

/** Returns the `widgets` option of expo-widgets, with the gallery text of `catalogue`. */
function buildWidgetConfigs(catalogue) {
  return WIDGET_DEFINITIONS.map(({ textKey, ...definition }) => ({
    ...definition,
    displayName: catalogue.widgets[textKey].name,
    description: catalogue.widgets[textKey].description,
  }));
}

module.exports = { ANDROID_WIDGETS, WIDGET_DEFINITIONS, buildWidgetConfigs };
