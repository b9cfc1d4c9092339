import type { FileError } from '@paraphe/schema';
import { ApiError } from '../http/ApiError';

export type FilePosition = Omit<FileError, 'message'>;

const MAX_ERROR_COUNT = 1000;

/** Collects the validation errors of one file, so that one response lists them all. */
export class FileErrorList {
  /** Keyed by content, so that an error found through several transfers is listed once. */
  private readonly errors = new Map<string, FileError>();

  addError(position: FilePosition, message: string): void {
    const error = { ...position, message };
    this.errors.set(JSON.stringify(error), error);
    if (this.errors.size >= MAX_ERROR_COUNT) throw this.createApiError();
  }

  /** Reports an error after which the rest of the file is not read. */
  throwFatalError(position: FilePosition, message: string): never {
    this.addError(position, message);
    throw this.createApiError();
  }

  isEmpty(): boolean {
    return this.errors.size === 0;
  }

  assertEmpty(): void {
    if (!this.isEmpty()) throw this.createApiError();
  }

  private createApiError(): ApiError {
    const errors = [...this.errors.values()].sort(
      (left, right) => left.line - right.line || left.column - right.column,
    );
    const [first] = errors;
    return new ApiError(
      'invalidFile',
      `line ${first?.line}: ${first?.message} (error 1 of ${errors.length})`,
      { errors },
    );
  }
}
