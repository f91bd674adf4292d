import {relative} from 'node:path';
import ts from 'typescript';
import {ROOT} from './project';

/** Browser and Node globals that React Native supplies. */
const SUPPLIED =
  /^(console|performance|require|fetch|queueMicrotask|Abort(Controller|Signal)|(set|clear)(Timeout|Interval|Immediate)|(request|cancel)(AnimationFrame|IdleCallback))$/;
/** Standard up to ES2022, yet absent. */
const ABSENT =
  /^(Atomics|SharedArrayBuffer|FinalizationRegistry|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|Segmenter|Locale)$/;
const HOST = /\/lib\.dom\b|\/@types\/node\//;
const NEWER = /\/lib\.es(202[3-9]|next)\./;
const STANDARD = /\/lib\.es/;
const GLOBAL_VALUE = ts.SymbolFlags.Variable | ts.SymbolFlags.Function | ts.SymbolFlags.ValueModule;

function isLacking(symbol: ts.Symbol) {
  const homes = symbol.declarations?.map(each => each.getSourceFile().fileName) ?? [];
  if (homes.length === 0) {
    return false;
  }
  return (
    homes.every(home => NEWER.test(home)) ||
    (ABSENT.test(symbol.name) && homes.some(home => STANDARD.test(home))) ||
    (symbol.flags & GLOBAL_VALUE && !SUPPLIED.test(symbol.name) && homes.every(h => HOST.test(h)))
  );
}

/** "file: name" for each use of a built-in that Node or a browser has and Hermes does not. */
export function lackingOnHermes(files: string[]) {
  const program = ts.createProgram(files, {
    lib: ['lib.esnext.d.ts', 'lib.dom.d.ts'],
    types: ['node'],
    typeRoots: [`${ROOT}/node_modules/@types`],
    jsx: ts.JsxEmit.ReactJSX,
    module: ts.ModuleKind.ESNext,
    moduleResolution: ts.ModuleResolutionKind.Bundler,
    target: ts.ScriptTarget.ESNext,
  });
  const checker = program.getTypeChecker();
  const found: string[] = [];
  for (const file of files) {
    const visit = (node: ts.Node) => {
      const symbol = ts.isIdentifier(node) && checker.getSymbolAtLocation(node);
      if (symbol && isLacking(symbol)) {
        found.push(`${relative(ROOT, file)}: ${symbol.name}`);
      }
      if (!ts.isPartOfTypeNode(node)) {
        ts.forEachChild(node, visit);
      }
    };
    visit(program.getSourceFile(file));
  }
  return found;
}
