import type { z } from 'zod';
import type { FileErrorList, FilePosition } from '../FileErrorList';
import {
  type FieldPaths,
  type FieldTexts,
  getRecordLayout,
  type RecordLayout,
} from './recordLayout';

const MAX_QUOTED_LENGTH = 50;

/** Maps one repeating element to a flat record. */
export interface RecordMapping<Field extends string = string> {
  /** Local element names below the message element, such as `Stmt/Ntry`. */
  path: string;
  /** The paths that fill each field, relative to `path`. A final `@name` selects an attribute. */
  fields: FieldPaths<Field>;
  layout: RecordLayout;
  /** Runs at the closing tag, so after the records nested in it. */
  handleRecord(record: XmlRecord<Field>): void;
}

/** Infers the field names of a mapping. */
export function defineRecord<Field extends string>(
  path: string,
  fields: FieldPaths<Field>,
  handleRecord: RecordMapping<Field>['handleRecord'],
): RecordMapping {
  return { path, fields, layout: getRecordLayout(fields), handleRecord };
}

export class XmlRecord<Field extends string = string> {
  /** Trimmed and never empty. The texts of a repeated element are joined with a space. */
  readonly texts: FieldTexts<Field>;
  private readonly values: (string | undefined)[];
  private readonly fieldPositions: (FilePosition | undefined)[];

  constructor(
    private readonly mapping: RecordMapping<Field>,
    readonly position: FilePosition,
    private readonly errors: FileErrorList,
  ) {
    const { fieldNames, TextsView } = mapping.layout;
    this.values = new Array(fieldNames.length);
    this.fieldPositions = new Array(fieldNames.length);
    this.texts = new TextsView(this.values) as FieldTexts<Field>;
  }

  appendText(fieldIndex: number, rawText: string, position: FilePosition): void {
    const text = rawText.trim();
    if (!text) return;
    const previousText = this.values[fieldIndex];
    this.values[fieldIndex] = previousText ? `${previousText} ${text}` : text;
    this.fieldPositions[fieldIndex] ??= position;
  }

  /** Falls back to the position of the record when `field` is absent. */
  getPosition(field: Field): FilePosition {
    return this.fieldPositions[this.mapping.layout.fieldNames.indexOf(field)] ?? this.position;
  }

  /** Returns undefined after reporting each invalid field. The keys of `schema` are field names. */
  parseFields<Output>(schema: z.ZodType<Output>): Output | undefined {
    const result = schema.safeParse(this.texts);
    if (result.success) return result.data;
    for (const issue of result.error.issues) {
      const field = issue.path[0] as Field;
      const position = this.getPosition(field);
      const text = this.texts[field]?.slice(0, MAX_QUOTED_LENGTH);
      this.errors.addError(
        position,
        text
          ? `${position.path} ${JSON.stringify(text)}: ${issue.message}`
          : `${position.path} has no ${this.mapping.fields[field].join(' or ')}`,
      );
    }
    return undefined;
  }
}
