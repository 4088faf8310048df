export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

export type ParsedNumber = { decimalText: string } | { problem: 'invalid' | 'ambiguous' };

// 41,75 or 1240.5
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
// 1,240.50, 1.240,50, 1 240, 1'240 or 1,24,000
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function buildDecimalText(integerDigits: string, fractionDigits = ''): string {
  const integerPart = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  return fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
}

function parseUnsignedNumber(
  text: string,
  separators: NumberSeparators,
  canHaveThreeDecimals: boolean,
): ParsedNumber {
  const [, integerDigits, fractionDigits] = UNGROUPED_PATTERN.exec(text) ?? [];
  const [, groupedDigits, separator, groupedFractionDigits] = GROUPED_PATTERN.exec(text) ?? [];
  if (groupedDigits === undefined) {
    return integerDigits || fractionDigits
      ? { decimalText: buildDecimalText(integerDigits ?? '', fractionDigits) }
      : { problem: 'invalid' };
  }

  // Text such as 1,240 matches both patterns. It is read only if the locale and the field agree.
  if (
    integerDigits === undefined ||
    (separator === separators.groupingSeparator && !canHaveThreeDecimals)
  ) {
    return { decimalText: buildDecimalText(groupedDigits, groupedFractionDigits) };
  }
  const hasThirdDecimal = canHaveThreeDecimals || !text.endsWith('0');
  return separator === separators.decimalSeparator && hasThirdDecimal
    ? { decimalText: buildDecimalText(integerDigits, fractionDigits) }
    : { problem: 'ambiguous' };
}

/** Reads a typed number as a decimal string, without rounding. A comma or a point separates decimals. */
export function parseNumber(
  text: string,
  separators: NumberSeparators,
  canHaveThreeDecimals: boolean,
): ParsedNumber {
  const normalizedText = text.normalize('NFKC').trim();
  const unsignedText = normalizedText.replace(/^[-−]/, '');
  const result = parseUnsignedNumber(unsignedText, separators, canHaveThreeDecimals);
  return unsignedText !== normalizedText && 'decimalText' in result
    ? { decimalText: `-${result.decimalText}` }
    : result;
}

export function countDecimals(decimalText: string): number {
  return decimalText.split('.')[1]?.length ?? 0;
}
