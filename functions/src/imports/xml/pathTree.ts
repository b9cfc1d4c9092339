import type { RecordMapping } from './XmlRecord';

/** One element name on the path to a record or a field. */
export interface PathNode {
  name: string;
  path: string;
  parent: PathNode | undefined;
  /** Indexed by name length, which is faster than hashing each tag's name for a Map. */
  childrenByLength: PathNode[][];
  mapping: RecordMapping | undefined;
  textField: string | undefined;
  attribute: { name: string; field: string } | undefined;
}

function createNode(name: string, path: string, parent?: PathNode): PathNode {
  return {
    name,
    path,
    parent,
    childrenByLength: [],
    mapping: undefined,
    textField: undefined,
    attribute: undefined,
  };
}

export function findChild(parent: PathNode, name: string): PathNode | undefined {
  return parent.childrenByLength[name.length]?.find(child => child.name === name);
}

function insertPath(root: PathNode, path: string): PathNode {
  return path.split('/').reduce((parent, name, index, names) => {
    let child = findChild(parent, name);
    if (!child) {
      child = createNode(name, names.slice(0, index + 1).join('/'), parent);
      (parent.childrenByLength[name.length] ??= []).push(child);
    }
    return child;
  }, root);
}

/** Merges the mappings into a trie, so that the reader does one lookup per tag. */
export function buildPathTree(rootName: string, mappings: readonly RecordMapping[]): PathNode {
  const root = createNode(rootName, rootName);
  for (const mapping of mappings) {
    insertPath(root, mapping.path).mapping = mapping;
    for (const [field, fieldPaths] of Object.entries(mapping.fields)) {
      for (const fieldPath of fieldPaths) {
        const [elementPath, attributeName] = fieldPath.split('/@');
        const node = insertPath(root, `${mapping.path}/${elementPath}`);
        if (attributeName) node.attribute = { name: attributeName, field };
        else node.textField = field;
      }
    }
  }
  return root;
}
