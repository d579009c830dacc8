import {getIstDateKey} from '../../../domain/istDate';
import type {ReceiptCriteria} from '../../../domain/receiptFilter';
import {sanitizeFileName} from './fileName';

/** Returns a path with no extension, named after the exported days or, if there is no date range, after today. */
export function buildExportPath(cacheDirectory: string, title: string, {range}: ReceiptCriteria): string {
  const dateKeys = range ? [...new Set([range.startKey, range.endKey])] : [getIstDateKey(Date.now())];
  return `${cacheDirectory}/exports/${sanitizeFileName(`${title} ${dateKeys.join(' to ')}`)}`;
}
