import { needsSystemFont } from '@/themes/fontStyles';

/** Makes `text` safe as element content and as a quoted attribute value. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that holds the escaped `text`, or nothing if `text` is blank. */
export function renderText(tag: string, className: string, text: string): string {
  const trimmedText = text.trim();
  if (trimmedText === '') return '';
  const classNames = needsSystemFont(trimmedText) ? `${className} system-font` : className;
  return `<${tag} class="${classNames}">${escapeHtml(trimmedText)}</${tag}>`;
}
