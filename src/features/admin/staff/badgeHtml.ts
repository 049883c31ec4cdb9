import { colors } from '@/constants';
import type { StaffBadge } from '@/services/api';

// 54 × 86 mm is the size of a standard badge holder.
const BADGE_CSS = `
  body { margin: 10mm; color: ${colors.text}; font-family: sans-serif; }
  main { box-sizing: border-box; width: 54mm; min-height: 86mm; padding: 5mm 3mm; text-align: center;
    border: 0.5mm solid ${colors.primary}; border-top-width: 6mm; border-radius: 4mm; overflow-wrap: anywhere; }
  p { margin: 0; color: ${colors.primary}; font-size: 10pt; font-weight: bold; }
  img { width: 46mm; height: 46mm; margin: 2mm 0; }
  h1 { margin: 0; font-size: 15pt; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a printable page with one badge. */
export function buildBadgeHtml({ name, imageUri }: StaffBadge, locationName: string): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head><meta charset="utf-8"><title>Staff badge</title><style>${BADGE_CSS}</style></head>
  <body>
    <main>
      <p>${escapeHtml(locationName)}</p>
      <img alt="Badge QR code" src="${escapeHtml(imageUri)}">
      <h1>${escapeHtml(name)}</h1>
    </main>
  </body>
</html>`;
}
