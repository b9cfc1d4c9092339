import type { FileErrorList } from '../FileErrorList';
import { FILE_START, readMessage } from '../xml/readMessage';
import { defineRecord } from '../xml/XmlRecord';
import type { Statement } from './statement';
import { StatementBuilder } from './StatementBuilder';
import {
  ACCOUNT_FIELDS,
  BALANCE_FIELDS,
  DETAIL_FIELDS,
  ENTRY_FIELDS,
  HEADER_FIELDS,
  type HeaderTexts,
  STATEMENT_FIELDS,
} from './statementFields';

const MAX_STATEMENT_COUNT = 1000;

/** Reads a camt.053 file. The result is complete only when nothing was added to `errors`. */
export function parseStatements(bytes: Buffer, errors: FileErrorList): Statement[] {
  const statements: (Statement | undefined)[] = [];
  let header: HeaderTexts = {};
  let builder = new StatementBuilder(errors);

  const mappings = [
    defineRecord('GrpHdr', HEADER_FIELDS, record => (header = record.texts)),
    defineRecord('Stmt/Acct', ACCOUNT_FIELDS, record => builder.setAccount(record)),
    defineRecord('Stmt/Bal', BALANCE_FIELDS, record => builder.addBalance(record)),
    defineRecord('Stmt/Ntry/NtryDtls/TxDtls', DETAIL_FIELDS, record =>
      builder.addDetail(record.texts),
    ),
    defineRecord('Stmt/Ntry', ENTRY_FIELDS, record => builder.addEntry(record)),
    defineRecord('Stmt', STATEMENT_FIELDS, record => {
      if (statements.length === MAX_STATEMENT_COUNT) {
        errors.throwFatalError(
          record.position,
          `the file has more than ${MAX_STATEMENT_COUNT} statements`,
        );
      }
      statements.push(builder.buildStatement(record, header));
      builder = new StatementBuilder(errors);
    }),
  ];
  readMessage(bytes, 'camt.053', mappings, errors);

  if (statements.length === 0) errors.addError(FILE_START, 'the file has no Stmt');
  return statements.filter(statement => statement !== undefined);
}
