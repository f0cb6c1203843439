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
