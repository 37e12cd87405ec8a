import { ANDROID_MAIN, filesIn, iosFiles, parseCode, read } from './sources';

/** The lines where the parser gave up, or had to invent a token, which leaves an empty leaf. */
function syntaxErrors(node) {
  const { start, end } = node.range();
  const children = node.children();
  const invented = children.length === 0 && start.index === end.index;
  return node.kind() === 'ERROR' || invented
    ? [start.line + 1]
    : children.flatMap(syntaxErrors);
}

test.each([...filesIn(ANDROID_MAIN, /\.kt$/), ...iosFiles(/\.swift$/)])(
  '%s parses, and would not with a brace missing',
  file => {
    const broken = read(file).replace(/}\s*$/, '');
    expect(syntaxErrors(parseCode(file))).toEqual([]);
    expect(syntaxErrors(parseCode(file, broken))).not.toEqual([]);
  },
);
