import type {ScreenMap} from '../../navigation/types';
import DonorStatementScreen from './DonorStatementScreen';
import PdfPreviewScreen from './PdfPreviewScreen';
import ReceiptScreen from './ReceiptScreen';

export type ReceiptRoutes = {
  Receipt: {receiptId: string; isNew?: boolean};
  PdfPreview: {filePath: string; title: string};
  DonorStatement: {donorId: string};
};

export const receiptScreens: ScreenMap<'Receipt' | 'PdfPreview'> = {
  Receipt: ReceiptScreen,
  PdfPreview: PdfPreviewScreen,
};

export const donorStatementScreens: ScreenMap<'DonorStatement'> = {DonorStatement: DonorStatementScreen};
