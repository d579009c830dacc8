import type {LabelledValue, ReceiptViewModel} from './receiptViewModel';
import {estimateLineCount, estimateWidthEm} from './textMetrics';

export const A5_LANDSCAPE = {widthPoints: 595, heightPoints: 420};

/** The lengths, in points, that the style sheet and the height estimate share. */
export const LAYOUT = {
  contentWidth: 511,
  contentHeight: 377,
  gap: 6,
  logoSize: 58,
  letterheadWidth: 383,
  titleWidth: 141,
  serialWidth: 175,
  qrCodeSize: 66,
  signatureWidth: 170,
  signatureImageHeight: 34,
};

// Android's WebView draws no text smaller than this.
const MIN_FONT_SIZE_POINTS = 6;
const LINE_HEIGHT = 1.5;
const MIN_LINE_HEIGHT = 1.2;
const MIN_SCALE = 0.4;
const SCALE_STEP = 0.04;

/** In points. */
type FontSizes = Record<'orgName' | 'value' | 'label' | 'detail' | 'note', number>;

export interface Typography {
  sizes: FontSizes;
  lineHeight: number;
}

function scaleFontSizes({orgName}: ReceiptViewModel, scale: number): FontSizes {
  const scaleSize = (size: number): number => Math.max(MIN_FONT_SIZE_POINTS, Math.floor(size * scale * 4) / 4);
  const singleLineNameSize = LAYOUT.letterheadWidth / estimateWidthEm(orgName);
  return {
    orgName: scaleSize(Math.min(27, Math.max(19, singleLineNameSize))),
    value: scaleSize(15),
    label: scaleSize(13),
    detail: scaleSize(11),
    note: scaleSize(10),
  };
}

function estimateTextHeight(text: string | null, fontSize: number, width: number): number {
  return text ? estimateLineCount(text, width / fontSize) * fontSize * LINE_HEIGHT : 0;
}

function estimateContentHeight(viewModel: ReceiptViewModel, sizes: FontSizes): number {
  const {contentWidth, letterheadWidth, gap} = LAYOUT;
  const estimateLabelsWidth = ({prefix, suffix = ''}: LabelledValue): number =>
    estimateWidthEm(prefix + suffix) * sizes.label + 3 * gap;
  const estimateFieldHeight = (field: LabelledValue, width: number): number =>
    estimateTextHeight(field.value, sizes.value, width - estimateLabelsWidth(field));

  const letterheadHeight = [viewModel.invocation, ...viewModel.headerLines].reduce(
    (height, line) => height + estimateTextHeight(line, sizes.detail, letterheadWidth),
    estimateTextHeight(viewModel.orgName, sizes.orgName, letterheadWidth),
  );
  const paymentWidth = estimateLabelsWidth(viewModel.payment) + estimateWidthEm(viewModel.payment.value) * sizes.value;
  const signatureHeight =
    LAYOUT.signatureImageHeight + estimateTextHeight(viewModel.collectorName, sizes.label, LAYOUT.signatureWidth);

  return [
    Math.max(LAYOUT.logoSize, letterheadHeight) + gap,
    Math.max(
      estimateFieldHeight(viewModel.number, LAYOUT.serialWidth),
      estimateTextHeight(viewModel.title, sizes.label, LAYOUT.titleWidth - 4 * gap) + gap,
    ),
    estimateFieldHeight(viewModel.donor, contentWidth),
    estimateFieldHeight(viewModel.amountInWords, contentWidth),
    estimateFieldHeight(viewModel.purpose, contentWidth - Math.max(LAYOUT.serialWidth, paymentWidth) - gap),
    Math.max(LAYOUT.qrCodeSize + gap, signatureHeight) + sizes.note * LINE_HEIGHT,
    estimateTextHeight(viewModel.statusNote, sizes.note, contentWidth) +
      estimateTextHeight(viewModel.footerNote, sizes.note, contentWidth),
  ].reduce((totalHeight, rowHeight) => totalHeight + rowHeight + gap / 2);
}

/** Returns the largest font sizes at which all of the receipt's text fits on one page. */
export function selectTypography(viewModel: ReceiptViewModel): Typography {
  for (let scale = 1; scale > MIN_SCALE; scale -= SCALE_STEP) {
    const sizes = scaleFontSizes(viewModel, scale);
    if (estimateContentHeight(viewModel, sizes) <= LAYOUT.contentHeight) {
      return {sizes, lineHeight: LINE_HEIGHT};
    }
  }
  return {sizes: scaleFontSizes(viewModel, MIN_SCALE), lineHeight: MIN_LINE_HEIGHT};
}
