const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function toSource(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? '');
  return 'source' in value ? value.source : value.map(toSource).join('');
}

/** A template tag that escapes every interpolated string, so that a name stays text. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: strings.map((text, index) => text + toSource(values[index] ?? null)).join('') };
}

/** The first cell of each row is its header. */
export function renderTable(
  className: string,
  headers: readonly string[] | null,
  rows: readonly (readonly MarkupValue[])[],
): Markup {
  const head = headers?.map((header) => markup`<th scope="col">${header}</th>`) ?? null;
  const body = rows.map(
    ([label = null, ...cells]) =>
      markup`<tr><th scope="row">${label}</th>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  );
  return markup`<table class="${className}">
    ${head && markup`<thead><tr>${head}</tr></thead>`}<tbody>${body}</tbody>
  </table>`;
}
