/** One row of the evaluation table. */
export interface Measure {
  name: string;
  result: string;
  target?: { text: string; isMet: boolean };
}

export function formatTable(measures: Measure[]): string {
  const rows = measures.map(({ name, result, target }) => {
    const targetCells = target ? `${target.text} | ${target.isMet ? 'met' : 'missed'}` : 'none | ';
    return `| ${name} | ${result} | ${targetCells} |`;
  });
  return ['| Measure | Result | Target | Outcome |', '| --- | --- | --- | --- |', ...rows].join('\n');
}
