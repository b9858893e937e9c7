/** Prints `valid` when the Swift source in the first argument parses, and otherwise the lines with errors. */
import { createRequire } from 'node:module';
import { Language, Parser } from 'web-tree-sitter';

await Parser.init();
const grammarPath = createRequire(import.meta.url).resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm');
const tree = new Parser().setLanguage(await Language.load(grammarPath)).parse(process.argv[2] ?? '');
if (tree === null) throw new Error(`the grammar ${grammarPath} produced no syntax tree`);

const errorLines = tree.rootNode.descendantsOfType('ERROR').flatMap((node) => (node ? node.startPosition.row + 1 : []));
process.stdout.write(tree.rootNode.hasError ? `syntax error; lines: ${errorLines.join(', ')}` : 'valid');
