import type { z } from 'zod';
import type { FileErrorList, FilePosition } from '../FileErrorList';

const MAX_QUOTED_LENGTH = 50;

/** Maps one repeating element to a flat record. */
export interface RecordMapping<Field extends string = string> {
  /** Local element names below the message element, such as `Stmt/Ntry`. */
  path: string;
  /** The paths that fill each field, relative to `path`. A final `@name` selects an attribute. */
  fields: Record<Field, readonly string[]>;
  /** Runs at the closing tag, so after the records nested in it. */
  handleRecord(record: XmlRecord<Field>): void;
}

/** Infers the field names of a mapping. */
export function defineRecord<Field extends string>(
  path: string,
  fields: RecordMapping<Field>['fields'],
  handleRecord: RecordMapping<Field>['handleRecord'],
): RecordMapping {
  return { path, fields, handleRecord };
}

export class XmlRecord<Field extends string = string> {
  /** Trimmed and never empty. The texts of a repeated element are joined with a space. */
  readonly texts: Partial<Record<Field, string>> = {};
  private readonly fieldPositions: [Field, FilePosition][] = [];

  constructor(
    private readonly mapping: RecordMapping<Field>,
    readonly position: FilePosition,
    private readonly errors: FileErrorList,
  ) {}

  appendText(field: Field, rawText: string, position: FilePosition): void {
    const text = rawText.trim();
    if (!text) return;
    const previousText = this.texts[field];
    this.texts[field] = previousText ? `${previousText} ${text}` : text;
    if (!previousText) this.fieldPositions.push([field, position]);
  }

  /** Falls back to the position of the record when `field` is absent. */
  getPosition(field: Field): FilePosition {
    return this.fieldPositions.find(([name]) => name === field)?.[1] ?? this.position;
  }

  /** Returns undefined after reporting each invalid field. The keys of `schema` are field names. */
  parseFields<Output>(schema: z.ZodType<Output>): Output | undefined {
    const result = schema.safeParse(this.texts);
    for (const issue of result.error?.issues ?? []) {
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
    return result.data;
  }
}
