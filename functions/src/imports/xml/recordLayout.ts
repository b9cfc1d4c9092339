export type FieldPaths<Field extends string = string> = Record<Field, readonly string[]>;

export type FieldTexts<Field extends string = string> = Readonly<Partial<Record<Field, string>>>;

/** Texts are stored by field index, because a write under a variable property name is slow. */
export interface RecordLayout {
  fieldNames: readonly string[];
  /** Reads `values` by field name. Its properties are inherited getters, which a spread omits. */
  TextsView: new (values: readonly (string | undefined)[]) => object;
}

// One class per set of fields keeps the code that reads them monomorphic from file to file.
const layouts = new WeakMap<FieldPaths, RecordLayout>();

function createLayout(fieldNames: readonly string[]): RecordLayout {
  class TextsView {
    constructor(readonly values: readonly (string | undefined)[]) {}
  }
  fieldNames.forEach((name, index) =>
    Object.defineProperty(TextsView.prototype, name, {
      get(this: TextsView) {
        return this.values[index];
      },
    }),
  );
  return { fieldNames, TextsView };
}

export function getRecordLayout(fields: FieldPaths): RecordLayout {
  const layout = layouts.get(fields) ?? createLayout(Object.keys(fields));
  layouts.set(fields, layout);
  return layout;
}
