export type Tone = 'strong' | 'flagged' | 'accent';

interface Span {
  text: string;
  tone?: Tone;
}

/** Spans that join without separators, so that a screen can style each by its tone. */
export type RichText = Span[];

export function emphasize(text: string, tone: Tone = 'strong'): RichText {
  return [{ text, tone }];
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Template tag that keeps the tones of its values. */
export function composeText(
  strings: TemplateStringsArray,
  ...values: (string | number | RichText)[]
): RichText {
  return strings
    .flatMap((text, index): RichText => {
      const value = values[index] ?? '';
      return [{ text }, ...(Array.isArray(value) ? value : [{ text: String(value) }])];
    })
    .filter((span) => span.text !== '');
}

/** Joins with spaces, and omits each null. */
export function joinSentences(...sentences: (RichText | string | null)[]): RichText {
  return sentences
    .filter((sentence) => sentence !== null)
    .flatMap((sentence, index) => composeText`${index > 0 ? ' ' : ''}${sentence}`);
}

export function toPlainText(text: RichText): string {
  return text.map((span) => span.text).join('');
}
