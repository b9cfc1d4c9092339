import { write as writeLogEntry } from 'firebase-functions/logger';

/**
 * Logs the error's type, code and stack frames. Its message is left out, because libraries quote
 * their input there: an e-mail address, a field value or a document path.
 */
export function logFailure(operation: string, error: unknown): void {
  const { name, code, message = '', stack = '' } = Object(error) as NodeJS.ErrnoException;
  writeLogEntry({
    severity: 'ERROR',
    message: `${operation} failed`,
    errorName: name,
    errorCode: code,
    stackFrames: stack.replace(message, '').match(/(?<=^ {4}at ).+/gm),
  });
}
