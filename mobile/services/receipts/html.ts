import type { Page, ReceiptLine } from './receipt';

const STYLE = `
  @page { margin: 28pt }
  body { margin: 0; font: 11pt sans-serif; overflow-wrap: anywhere }
  h1, footer { margin: 4pt 0; font-size: inherit; text-align: center; white-space: pre-line }
  h1 { font-size: 13pt }
  section { margin-top: 8pt; padding-top: 6pt; border-top: 1px solid }
  p { display: flex; justify-content: space-between; gap: 12pt; margin: 3pt 0; white-space: pre-wrap; break-inside: avoid }
  p span + span { flex: none }
  .strong { font-weight: bold }
  footer { margin-top: 16pt }`;

function escape(text: string): string {
  return text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function lineOf({ text, value = '', strong }: ReceiptLine): string {
  return `<p${strong ? ' class="strong"' : ''}><span dir="auto">${escape(text)}</span><span>${escape(value)}</span></p>`;
}

export function encodeHtml({ heading, sections, footer }: Page): string {
  return [
    `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${STYLE}</style>`,
    ...heading.map((text) => `<h1>${escape(text)}</h1>`),
    ...sections.map((lines) => `<section>${lines.map(lineOf).join('')}</section>`),
    `<footer>${escape(footer)}</footer>`,
  ].join('');
}
