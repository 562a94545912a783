import { type Html, markup } from './html';
import { DOCUMENT_CSS } from './styles';

export function renderFact(label: string, value: string, detail = ''): Html {
  return markup`<div class="fact">
    <p class="muted">${label}</p><p><b>${value}</b></p><p>${detail}</p>
  </div>`;
}

interface DocumentContent {
  language: string;
  /** The title in the PDF's properties. */
  title: string;
  heading: string;
  subheading: string;
  companyName: string;
  body: Html;
}

/** Returns a self-contained A4 document for the device's PDF renderer. */
export function renderDocument(content: DocumentContent): string {
  return markup`<!DOCTYPE html>
<html lang="${content.language}">
<head>
  <meta charset="utf-8">
  <title>${content.title}</title>
  <style>${{ markup: DOCUMENT_CSS }}</style>
</head>
<body>
  <header>
    <div>
      <h1>${content.heading}</h1>
      <p>${content.subheading}</p>
    </div>
    <p class="company">${content.companyName}</p>
  </header>
  ${content.body}
</body>
</html>`.markup;
}
