import type {ScreenMap} from '../../navigation/types';
import DonorStatementScreen from './DonorStatementScreen';
import PdfPreviewScreen from './PdfPreviewScreen';
import ReceiptScreen from './ReceiptScreen';
import type {ShareablePdf} from './usePdfSharing';

export type ReceiptRoutes = {
  Receipt: {receiptId: string; isNew?: boolean};
  PdfPreview: ShareablePdf & {title: string};
  DonorStatement: {donorId: string};
};

export const receiptScreens: ScreenMap<'Receipt' | 'PdfPreview'> = {
  Receipt: ReceiptScreen,
  PdfPreview: PdfPreviewScreen,
};

export const donorStatementScreens: ScreenMap<'DonorStatement'> = {DonorStatement: DonorStatementScreen};
