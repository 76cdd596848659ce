export const REPORT_STYLE = `
  @page { size: A4; margin: 18mm; }
  body { margin: 0; color: #101828; font: 9.5pt/1.4 Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 19pt; overflow-wrap: anywhere; }
  h2 { margin: 16pt 0 5pt; color: #0b6e75; font-size: 11.5pt; break-after: avoid; }
  p { margin: 3pt 0; color: #566073; font-size: 8.5pt; }
  table { width: 100%; border-collapse: collapse; border: solid #101828; border-width: 0.75pt 0; }
  tr, svg { break-inside: avoid; }
  th, td { padding: 2.5pt 10pt 2.5pt 0; text-align: left; vertical-align: top; }
  th { border-bottom: 0.5pt solid #101828; }
  td { border-top: 0.25pt solid #dde2ea; white-space: pre-wrap; overflow-wrap: anywhere; }
  td:first-child { width: 20%; }
  .samples th, .samples td { width: auto; text-align: right; }
  .timeline td:nth-child(2) { width: 7%; }
  .timeline td:last-child { width: 27%; color: #566073; }
  svg { width: 50%; font-size: 9px; vertical-align: top; }
  svg .title { font-size: 10px; font-weight: bold; }
  svg .axis { fill: none; stroke: #101828; stroke-width: 0.7; }
  svg .grid { stroke: #dde2ea; stroke-width: 0.5; }
  svg .line { fill: none; stroke: #0b6e75; stroke-linejoin: round; stroke-linecap: round; }
  svg circle { fill: #0b6e75; }
`;
