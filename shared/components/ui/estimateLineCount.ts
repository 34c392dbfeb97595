import { countGraphemes } from '@/domain/text/userText';

const HALF_WIDTH_CHARACTERS = /[ -~]/g;

/** Estimates the lines that `text` fills. An ASCII character is half an em wide, any other one em. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  return text.split('\n').reduce((lineCount, paragraph) => {
    const halfWidthCount = paragraph.match(HALF_WIDTH_CHARACTERS)?.length ?? 0;
    const widthEm = countGraphemes(paragraph) - halfWidthCount / 2;
    return lineCount + Math.max(1, Math.ceil(widthEm / lineWidthEm));
  }, 0);
}
