import type {ScreenMap} from '../../navigation/types';
import PdfPreviewScreen from './PdfPreviewScreen';
import ReceiptScreen from './ReceiptScreen';

export type ReceiptRoutes = {
  Receipt: {receiptId: string; isNew?: boolean};
  PdfPreview: {filePath: string; title: string};
};

export const receiptScreens: ScreenMap<keyof ReceiptRoutes> = {
  Receipt: ReceiptScreen,
  PdfPreview: PdfPreviewScreen,
};
