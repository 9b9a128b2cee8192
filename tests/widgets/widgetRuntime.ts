import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { dependencies } from '../../package.json';

export interface WidgetNode {
  type: string;
  props: Record<string, any>;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the script that expo-widgets embeds in the app. It is built once for each version. */
function readRuntimeScript(platform: 'ios' | 'android') {
  const fileName = `${platform}-${dependencies['expo-widgets']}-${dependencies['@expo/ui']}.js`;
  const scriptPath = path.join(PROJECT_DIRECTORY, 'node_modules/.cache/widget-runtime', fileName);
  if (!existsSync(scriptPath)) {
    const builderPath = require.resolve('expo-widgets/scripts/build-bundle.mjs');
    execFileSync(process.execPath, [builderPath, PROJECT_DIRECTORY, platform, scriptPath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
  }
  return readFileSync(scriptPath, 'utf8');
}

function flattenNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.props.children].flat().filter((child) => child?.type);
  return [node, ...children.flatMap(flattenNodes)];
}

/** Returns a function that renders a layout string at the time `now`, to its nodes in tree order. */
export function createWidgetRenderer(platform: 'ios' | 'android') {
  const runtime = createContext();
  runInContext(readRuntimeScript(platform), runtime);

  return function renderLayout(layout: string, props: object, environment: object, now: Date) {
    runInContext(`Date.now = () => ${now.getTime()}; __expoWidgetLayout = (${layout});`, runtime);
    return flattenNodes(runtime.__expoWidgetRender(props, environment));
  };
}

export function getTexts(nodes: WidgetNode[]): string[] {
  return nodes.flatMap(({ props }) => props.text ?? props.title ?? []);
}

export function findProps(nodes: WidgetNode[], type: string) {
  return nodes.find((node) => node.type === type)?.props;
}

export function findRootModifier([root]: WidgetNode[], modifierType: string) {
  return root.props.modifiers.find(({ $type }) => $type === modifierType);
}
