type XmlValue = string | number | boolean | undefined | XmlElements | XmlElements[];

interface XmlElements {
  [name: string]: XmlValue;
}

function serializeElement(name: string, value: XmlValue): string {
  if (value === undefined) return '';
  if (Array.isArray(value)) return value.map((item) => serializeElement(name, item)).join('');
  const content =
    typeof value === 'object'
      ? serializeXml(value)
      : String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<${name}>${content}</${name}>`;
}

/** Serializes each property as an element. An array repeats its element, and `undefined` omits it. */
export function serializeXml(elements: XmlElements): string {
  return Object.entries(elements)
    .map(([name, value]) => serializeElement(name, value))
    .join('');
}
