interface SourceRange {
  start: number;
  end: number;
}

/** The body of each `allow`, and the result of each function whose name marks it as a predicate. */
const EXPRESSION_PATTERN = /(?:allow [a-z, ]+: if|function (?:is|has|changes)[A-Z][^]*?return) ([^;]+);/g;

/** Splits a range at the `&&` and `||` operators outside parentheses. */
function splitOperands(source: string, { start, end }: SourceRange): SourceRange[] {
  const operands: SourceRange[] = [];
  let operandStart = start;
  let depth = 0;
  for (const { 0: token, index } of source.slice(start, end).matchAll(/[()]|\s*(?:&&|\|\|)\s*/g)) {
    if (token === '(') depth += 1;
    else if (token === ')') depth -= 1;
    else if (depth === 0) {
      operands.push({ start: operandStart, end: start + index });
      operandStart = start + index + token.length;
    }
  }
  return [...operands, { start: operandStart, end }];
}

function listConditions(source: string, range: SourceRange): SourceRange[] {
  return splitOperands(source, range).flatMap(({ start, end }) =>
    source[start] === '(' ? listConditions(source, { start: start + 1, end: end - 1 }) : { start, end },
  );
}

/** Returns one copy of `rules` per condition, with that condition replaced by `true`. */
export function listMutants(rules: string) {
  const source = rules.replace(/\/\/.*/g, '');
  return [...source.matchAll(EXPRESSION_PATTERN)]
    .flatMap(({ 0: statement, 1: expression = '', index }) => {
      const end = index + statement.length - 1;
      return listConditions(source, { start: end - expression.length, end });
    })
    .map(({ start, end }) => ({
      lineNumber: source.slice(0, start).split('\n').length,
      condition: source.slice(start, end).replace(/\s+/g, ' '),
      rules: `${source.slice(0, start)}true${source.slice(end)}`,
    }));
}
