import { sizes, spacing } from '../../styles/theme';

/** Advance widths of Nunito Black in em, rounded up so that a figure never wraps. */
const DIGIT_WIDTH = 0.61;
const COMMA_WIDTH = 0.3;
/** The smallest line height, in em, that contains Nunito's digits and its descent. */
const FIGURE_LINE_HEIGHT = 1.1;
const LABEL_LINE_HEIGHT = 1.3;
/** The label's font size as a fraction of the shorter side. */
const LABEL_SIZE_RATIO = 0.06;
const MAX_LABEL_SIZE = 40;
const CAPTION_TO_LABEL_RATIO = 0.72;
const PAYMENT_TO_TOTAL_RATIO = 0.72;
/** Keeps the content clear of the corner buttons, also when it is rotated. */
const BUTTON_CLEARANCE = sizes.touchTarget + spacing.lg;

export const CARD_PADDING = 10;
export const CARD_GAP = spacing.md;

export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

interface TableContent {
  /** The size of the safe area. */
  width: number;
  height: number;
  totalText: string;
  paymentTexts: string[];
  /** The number of label-size and caption-size lines outside the payment cards. */
  labelCount: number;
  captionCount: number;
}

interface TableLayout {
  isLandscape: boolean;
  contentWidth: number;
  label: TextSize;
  caption: TextSize;
  total: TextSize;
  payment: TextSize;
}

function createTextSize(fontSize: number, lineHeightRatio: number): TextSize {
  return { fontSize: Math.floor(fontSize), lineHeight: Math.floor(fontSize * lineHeightRatio) };
}

function calculateFittingSize(figure: string, width: number): number {
  const emWidth = [...figure].reduce(
    (sum, character) => sum + (character === ',' ? COMMA_WIDTH : DIGIT_WIDTH),
    0,
  );
  return width / emWidth;
}

/** Finds the largest text sizes at which the content fits without scrolling. */
export function calculateTableLayout(content: TableContent): TableLayout {
  const { width, height, totalText, paymentTexts, labelCount, captionCount } = content;
  const isLandscape = width > height;
  const contentWidth = width - 2 * (isLandscape ? BUTTON_CLEARANCE : sizes.screenPadding);
  const contentHeight = height - 2 * (isLandscape ? spacing.sm : BUTTON_CLEARANCE);
  const labelSize = Math.min(Math.min(width, height) * LABEL_SIZE_RATIO, MAX_LABEL_SIZE);
  const label = createTextSize(labelSize, LABEL_LINE_HEIGHT);
  const caption = createTextSize(labelSize * CAPTION_TO_LABEL_RATIO, LABEL_LINE_HEIGHT);

  const columnCount = isLandscape ? Math.max(paymentTexts.length, 1) : 1;
  const rowCount = paymentTexts.length / columnCount;
  const paymentWidth = contentWidth / columnCount - CARD_GAP - 2 * CARD_PADDING;
  const reservedHeight =
    labelCount * label.lineHeight +
    captionCount * caption.lineHeight +
    rowCount * (label.lineHeight + 2 * CARD_PADDING + CARD_GAP) +
    CARD_GAP;
  const figureHeight = (contentHeight - reservedHeight) / (1 + rowCount * PAYMENT_TO_TOTAL_RATIO);
  const totalSize = Math.min(
    figureHeight / FIGURE_LINE_HEIGHT,
    calculateFittingSize(totalText, contentWidth),
  );
  const paymentSize = Math.min(
    totalSize * PAYMENT_TO_TOTAL_RATIO,
    ...paymentTexts.map(text => calculateFittingSize(text, paymentWidth)),
  );

  return {
    isLandscape,
    contentWidth,
    label,
    caption,
    total: createTextSize(totalSize, FIGURE_LINE_HEIGHT),
    payment: createTextSize(paymentSize, FIGURE_LINE_HEIGHT),
  };
}
