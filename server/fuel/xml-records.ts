import sax from 'sax';

interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
  line: number;
}

/** Calls `onRecord` with each child of the root element, and keeps none of them in memory. */
export async function readXmlRecords(
  text: AsyncIterable<string>,
  rootName: string,
  onRecord: (record: XmlElement) => void,
): Promise<void> {
  const parser = sax.parser(true);
  const openElements: XmlElement[] = [];

  function appendText(content: string): void {
    const element = openElements.at(-1);
    if (element && openElements.length > 1) element.text += content;
  }

  parser.onopentag = ({ name, attributes }: sax.Tag) => {
    if (openElements.length === 0 && name !== rootName) {
      throw new Error(`the root element is <${name}>, expected <${rootName}>`);
    }
    openElements.push({ name, attributes, text: '', children: [], line: parser.line + 1 });
  };
  parser.ontext = appendText;
  parser.oncdata = appendText;
  parser.onclosetag = () => {
    const element = openElements.pop();
    if (!element) return;
    if (openElements.length === 1) onRecord(element);
    else openElements.at(-1)?.children.push(element);
  };
  parser.onerror = ({ message }) => {
    throw new Error(`the XML is malformed on line ${parser.line + 1}: ${message.split('\n')[0]}`);
  };

  for await (const chunk of text) parser.write(chunk);
  const unclosedElement = openElements.at(-1);
  if (unclosedElement) {
    throw new Error(
      `the XML is truncated: it ends on line ${parser.line + 1}, inside <${unclosedElement.name}>`,
    );
  }
  parser.close();
}

/** The text of the descendant at `path`; empty if there is none. */
export function getText(element: XmlElement, ...path: string[]): string {
  const [name, ...remainingPath] = path;
  if (name === undefined) return element.text;
  const child = element.children.find((candidate) => candidate.name === name);
  return child ? getText(child, ...remainingPath) : '';
}
