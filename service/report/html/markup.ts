import { escape } from "html-escaper";

/** HTML that is already escaped. Any plain string in a template is treated as text. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content =
  Markup | string | number | null | undefined | false | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join("");
  return content === null || content === undefined || content === false
    ? ""
    : escape(String(content));
}

/** A template tag that escapes every interpolated value except `Markup`. */
export function markup(
  literals: TemplateStringsArray,
  ...values: Content[]
): Markup {
  return new Markup(
    literals.reduce(
      (source, literal, index) =>
        source + serializeContent(values[index - 1]) + literal,
    ),
  );
}

export function renderTable(
  headers: Content[],
  rows: Content[][],
  className = "",
): Markup {
  const headerCells = headers.map((header) => markup`<th>${header}</th>`);
  const bodyRows = rows.map(
    (cells) =>
      markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`,
  );
  return markup`<table class="${className}"><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

export type Field = [label: string, value: Content];

export function renderFields(fields: Field[]): Markup {
  return markup`<dl>${fields.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function renderSection(title: string, ...content: Content[]): Markup {
  return markup`<h3>${title}</h3>${content}`;
}

export function renderParagraph(text: Content): Markup {
  return markup`<p>${text}</p>`;
}

export function renderUnbroken(text: string): Markup {
  return markup`<span class="nowrap">${text}</span>`;
}
