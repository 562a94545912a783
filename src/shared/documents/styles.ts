import { lightColors as colors } from '@/theme/colors';

/** A document is printed on white, whatever the phone's colour scheme. */
export const DOCUMENT_CSS = `
@page {
  size: A4; margin: 12mm 12mm 15mm;
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 10px sans-serif; color: ${colors.muted}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 13px/1.4 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
  color: ${colors.foreground}; background: ${colors.paper};
  overflow-wrap: anywhere; word-break: break-word;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
}
header {
  display: flex; justify-content: space-between; align-items: baseline;
  padding-bottom: 14px; border-bottom: 3px solid ${colors.primary};
}
h1 { font-size: 27px; line-height: 1.25; }
h2 { font-size: 15px; margin: 22px 0 6px; page-break-after: avoid; }
.company { max-width: 50%; font-size: 17px; font-weight: 700; text-align: right; color: ${colors.primary}; }
.facts { display: flex; margin-top: 14px; }
.fact { flex: 1; padding-right: 16px; }
.muted { color: ${colors.muted}; }
.text { white-space: pre-wrap; }
.comment { font-style: italic; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
thead { display: table-header-group; }
tr { page-break-inside: avoid; }
th, td { padding: 6px 12px 6px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${colors.border}; }
th { font-size: 11px; font-weight: 600; color: ${colors.muted}; border-bottom-color: ${colors.muted}; }
th.equipment { width: 27%; }
th.narrow { width: 22%; }
th.value { width: 23%; }
.value { padding-right: 0; text-align: right; }
td.value { font-weight: 700; }
.serial { font-size: 11px; }
.fault { color: ${colors.danger}; }
.na { color: ${colors.muted}; }
.photos { display: flex; margin-bottom: 8px; page-break-inside: avoid; }
.photo {
  width: 24.1%; height: 140px; margin-right: 1.2%; border-radius: 4px;
  object-fit: contain; background: ${colors.neutralTint};
}
.photo:last-child { margin-right: 0; }
p.photo { padding: 48px 12px 0; text-align: center; }
.signature { width: 50%; padding-top: 24px; page-break-inside: avoid; }
.ink { height: 120px; margin-bottom: 6px; border-bottom: 1px solid ${colors.foreground}; }
.ink img { display: block; height: 116px; }
`;
