/** A node of the tree that a widget library hands to its native renderer. */
export interface WidgetNode {
  type: string;
  props: { text?: string; children?: WidgetNode | WidgetNode[]; [name: string]: unknown };
  /** The Android library keeps children here, and the iOS library in `props`. */
  children?: WidgetNode[];
}

/** Returns `root` and its descendants in drawing order. */
function listNodes(root: WidgetNode): WidgetNode[] {
  const children = [root.children ?? root.props.children ?? []].flat().filter(Boolean);
  return [root, ...children.flatMap(listNodes)];
}

/** Returns the value of `propName` from each node that has it. */
export function listPropValues(root: WidgetNode, propName: string): unknown[] {
  return listNodes(root).flatMap((node) => node.props[propName] ?? []);
}

export function listTexts(root: WidgetNode): unknown[] {
  return listPropValues(root, 'text');
}

export function getTextProps(root: WidgetNode, text: string) {
  return listNodes(root).find((node) => node.props.text === text)?.props;
}
