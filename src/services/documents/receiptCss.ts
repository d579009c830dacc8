import {type ColorPair, colors} from '../../theme';
import {A5_LANDSCAPE, LAYOUT, type Typography} from './receiptLayout';

// A converter that rounds the page height down would otherwise add a blank page.
const BODY_HEIGHT_POINTS = A5_LANDSCAPE.heightPoints - 2;

/** Old WebViews must print this too, so it uses no grid, flex gap or custom property. */
export function buildReceiptCss({foreground, background}: ColorPair, {sizes, lineHeight}: Typography): string {
  const {gap} = LAYOUT;
  return `
@page { margin: 0; }
html { background: ${background}; }
body { position: relative; width: ${A5_LANDSCAPE.widthPoints}pt; height: ${BODY_HEIGHT_POINTS}pt; padding: 12pt 0 0 30pt;
  font-size: ${sizes.label}pt; line-height: ${lineHeight}; color: ${foreground}; }
img { object-fit: contain; }
img, svg { display: block; margin: 0 auto; }
.perforation { position: absolute; top: 0; bottom: 0; left: 15pt; border-left: 2pt dotted; opacity: 0.4; }
.frame { display: flex; flex-direction: column; justify-content: space-between; box-sizing: content-box;
  width: ${LAYOUT.contentWidth}pt; height: ${LAYOUT.contentHeight}pt; padding: 6pt 18pt; border: 3pt double; border-radius: 8pt; }
.frame > * { flex: none; }
.row { display: flex; align-items: flex-end; justify-content: space-between; }

header { display: flex; align-items: center; padding: 0 ${LAYOUT.logoSize}pt ${gap}pt 0; border-bottom: 0.75pt solid; }
.logo { width: ${LAYOUT.logoSize}pt; height: ${LAYOUT.logoSize}pt; margin: 0; }
.letterhead { width: ${LAYOUT.letterheadWidth}pt; margin: 0 auto; font-size: ${sizes.detail}pt; text-align: center; }
h1 { font-size: ${sizes.orgName}pt; }

.field { display: flex; flex: 1; align-items: flex-end; min-width: 0; }
.label { flex: none; padding-bottom: 0.75pt; line-height: ${sizes.value * lineHeight}pt; }
.label:first-child { align-self: flex-start; }
.field > * + * { margin-left: ${gap}pt; }
.value { flex: 1 1 auto; min-width: 0; padding-left: ${gap}pt; border-bottom: 0.75pt dotted ${foreground}; font-size: ${sizes.value}pt; }
.value, .amount, .collector { font-weight: 600; color: ${colors.receiptValue}; }
.serial, .date { flex: none; width: ${LAYOUT.serialWidth}pt; }
.serial .value { color: ${colors.receiptSerial}; }
.payment { flex: none; min-width: ${LAYOUT.serialWidth}pt; margin-left: ${gap}pt; white-space: nowrap; }
.title { min-width: 90pt; max-width: ${LAYOUT.titleWidth}pt; padding: ${gap / 2}pt ${2 * gap}pt; border-radius: 13pt; text-align: center; }
.title, .rupee-sign { font-weight: 600; color: ${background}; background: ${foreground}; }

.column { width: 205pt; }
.amount-box { display: inline-flex; overflow: hidden; border: 1.5pt solid; border-radius: 9pt; font-size: 24pt;
  line-height: 42pt; white-space: nowrap; vertical-align: top; background: ${foreground}; }
.amount-box > * { padding: 0 12pt; }
.amount { background: ${colors.background}; }
.qr-code svg { width: ${LAYOUT.qrCodeSize}pt; height: ${LAYOUT.qrCodeSize}pt; margin: ${gap / 2}pt auto; }
.signature { width: ${LAYOUT.signatureWidth}pt; margin-left: auto; }
.signature img { width: 110pt; height: ${LAYOUT.signatureImageHeight}pt; }
.collector { border-bottom: 0.75pt solid ${foreground}; }
.amount-box, .collector { margin-bottom: ${gap / 2}pt; }
.note { min-height: ${lineHeight}em; font-size: ${sizes.note}pt; }
.qr-code, .signature, footer > .note { text-align: center; }
.status { font-weight: 600; }

.watermark { position: absolute; top: 160pt; left: 95pt; width: 425pt; border: 5pt solid; border-radius: 14pt;
  font-size: 60pt; font-weight: 600; letter-spacing: 6pt; line-height: 76pt; text-align: center; white-space: nowrap;
  color: ${colors.receiptSerial}; opacity: 0.28; transform: rotate(-16deg); }`;
}
