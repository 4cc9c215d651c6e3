import { runInNewContext } from 'node:vm';

import type { WidgetNode } from './widgetTree';

/** The modules that expo-widgets replaces when it bundles the runtime of the widget extension. */
const RUNTIME_STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

/** The modules that it replaces with an empty one. */
const OMITTED_MODULES = [
  'react-native/Libraries/Components/TextInput/TextInputState',
  'react-native-reanimated',
  'react-native-worklets',
];

/** The modules whose exports are the globals of that runtime. */
const GLOBAL_MODULES = [
  '@expo/ui/swift-ui',
  '@expo/ui/swift-ui/modifiers',
  'expo-widgets/bundle/jsx-runtime-stub',
];

function loadRuntimeGlobals(): object {
  jest.resetModules();
  for (const [moduleName, stubName] of Object.entries(RUNTIME_STUBS)) {
    jest.doMock(moduleName, () => jest.requireActual(`expo-widgets/bundle/${stubName}`));
  }
  for (const moduleName of OMITTED_MODULES) jest.doMock(moduleName, () => ({}));
  return Object.assign({}, ...GLOBAL_MODULES.map((name) => jest.requireActual(name)));
}

let runtimeGlobals: object | undefined;

/** Evaluates a compiled `layout` as the extension does: with no access to the app's modules. */
export function evaluateLayout(layout: string, props: object, environment: object): WidgetNode {
  runtimeGlobals ??= loadRuntimeGlobals();
  return runInNewContext(`(${layout})`, { ...runtimeGlobals })(props, environment);
}
