import { MESSAGES } from '@trundle/shared/messages';
import type { buildChartCells } from '@trundle/shared/allergenChart';
import { LEVEL_LABELS } from '@trundle/shared/allergenWords';
import Handlebars from 'handlebars';

// Words and shapes carry every meaning, since the page is often printed in black and white.
const STYLE = `
  @page { size: A4 landscape; margin: 10mm }
  body { margin: 0 auto; max-width: 277mm; font: 10pt/1.35 system-ui, sans-serif; color: #111 }
  h1 { margin: 0; font: 700 20pt/1.2 Georgia, serif }
  p { margin: 4pt 0 }
  h1, p, tbody th { overflow-wrap: anywhere }
  .kitchen { margin: 8pt 0; padding: 6pt 8pt; border: 1.5pt solid; white-space: pre-line }
  table { width: 100%; min-width: 270mm; margin-top: 8pt; border-collapse: collapse; table-layout: fixed }
  tr { break-inside: avoid }
  th, td { padding: 3pt 1pt; border: 0.5pt solid #777; font-size: 7.5pt; text-align: center; print-color-adjust: exact }
  thead th { padding: 5pt 0; font-size: 6.5pt }
  tr > th:first-child { width: 42mm; padding: 3pt 5pt; font-size: 9pt; text-align: left }
  .section { background: #e8e8e8; break-after: avoid }
  tr.option > th { padding-left: 14pt; font-weight: 400 }
  th small, td span { display: block; font-weight: 400 }
  .contains { background: #fbdcd3 }
  .mayContain { background: #fff3cf }
  .contains b::before { content: '●'; display: block }
  .mayContain b::before { content: '○'; display: block }
  @media screen { body { padding: 16px } }
`;

const renderMarks = Handlebars.compile(
  '{{#each marks}}<span class="{{level}}"><b>{{lookup @root.levels level}}</b> {{kinds}}</span>{{/each}}',
);

/** Most of a chart's thousands of cells are empty, and those skip the template engine. */
export function renderCells(cells: ReturnType<typeof buildChartCells>) {
  const cellsHtml = cells.map(({ marks }) =>
    marks.length > 0 ? `<td>${renderMarks({ marks, levels: LEVEL_LABELS })}</td>` : '<td></td>',
  );
  return new Handlebars.SafeString(cellsHtml.join(''));
}

export const renderAllergenChart = Handlebars.compile(`<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{vendor.name}}: allergen chart</title>
  <style>${STYLE}</style>
</head>
<body>
<main>
  <h1>{{vendor.name}}: allergen chart</h1>
  <p>
    <b>{{#if confirmedOn}}Last confirmed {{confirmedOn}}.{{else}}${MESSAGES.chartNotConfirmed}.{{/if}}</b>
    This is the menu on {{today}}.
    {{#if phone}}Ask us before you order, or call {{phone}}.{{/if}}
  </p>
  <p class="kitchen"><b>Cross-contact in our kitchen:</b> {{vendor.crossContact}}</p>
  {{#if sections}}
  <p>An option (+) adds its allergens to those of the dish above it. No option takes any away.</p>
  <table>
    <thead>
      <tr><th scope="col">Dish</th>{{#each columns}}<th scope="col">{{this}}</th>{{/each}}</tr>
    </thead>
    {{#each sections}}
    <tbody>
      <tr class="section"><th colspan="15" scope="rowgroup">{{title}}</th></tr>
      {{#each rows}}
      <tr{{#if isOption}} class="option"{{/if}}>
        <th scope="row">{{#if isOption}}+ {{/if}}{{name}}{{#if isOption}}<small>Option on {{itemName}}</small>{{/if}}{{#if allergens.none}}<small>{{noneLabel}}</small>{{/if}}</th>
        {{cells}}
      </tr>
      {{/each}}
    </tbody>
    {{/each}}
  </table>
  {{else}}
  <p>No dishes have their allergens declared yet.</p>
  {{/if}}
</main>
</body>
</html>`);
