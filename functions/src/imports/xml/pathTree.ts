import type { RecordMapping } from './XmlRecord';

/** One element name on the path to a record or a field. */
export interface PathNode {
  name: string;
  nameHash: number;
  path: string;
  parent: PathNode | undefined;
  children: PathNode[];
  mapping: RecordMapping | undefined;
  textFieldIndex: number | undefined;
  attribute: { name: string; fieldIndex: number } | undefined;
}

/** Tells most siblings apart without reading the whole name, as a Map would for each tag. */
function hashName(name: string): number {
  return name.length * 128 + name.charCodeAt(0);
}

function createNode(name: string, path: string, parent?: PathNode): PathNode {
  return {
    name,
    nameHash: hashName(name),
    path,
    parent,
    children: [],
    mapping: undefined,
    textFieldIndex: undefined,
    attribute: undefined,
  };
}

export function findChild({ children }: PathNode, name: string): PathNode | undefined {
  const nameHash = hashName(name);
  for (const child of children) {
    if (child.nameHash === nameHash && child.name === name) return child;
  }
  return undefined;
}

function insertPath(root: PathNode, path: string): PathNode {
  return path.split('/').reduce((parent, name, index, names) => {
    let child = findChild(parent, name);
    if (!child) {
      child = createNode(name, names.slice(0, index + 1).join('/'), parent);
      parent.children.push(child);
    }
    return child;
  }, root);
}

/** Merges the mappings into a trie, so that the reader does one lookup per tag. */
export function buildPathTree(rootName: string, mappings: readonly RecordMapping[]): PathNode {
  const root = createNode(rootName, rootName);
  for (const mapping of mappings) {
    insertPath(root, mapping.path).mapping = mapping;
    Object.values(mapping.fields).forEach((fieldPaths, fieldIndex) => {
      for (const fieldPath of fieldPaths) {
        const [elementPath, attributeName] = fieldPath.split('/@');
        const node = insertPath(root, `${mapping.path}/${elementPath}`);
        if (attributeName) node.attribute = { name: attributeName, fieldIndex };
        else node.textFieldIndex = fieldIndex;
      }
    });
  }
  return root;
}
