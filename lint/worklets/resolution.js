const fs = require('node:fs');
const path = require('node:path');

const { getCalleeName, hasWorkletDirective, isFunction, isWorklet } = require('./syntax');

const SOURCE_SUFFIXES = ['.ts', '.tsx', '/index.ts'];

/** Maps a file path to its last seen text and that text's syntax tree. */
const parsedFiles = new Map();

function parseFile(filePath, context) {
  const text = fs.readFileSync(filePath, 'utf8');
  if (parsedFiles.get(filePath)?.text !== text) {
    const { ast } = context.languageOptions.parser.parseForESLint(text, { filePath, range: true });
    parsedFiles.set(filePath, { text, ast });
  }
  return parsedFiles.get(filePath).ast;
}

/** Returns undefined for a package or an asset. */
function resolveProjectFile(specifier, importerPath, context) {
  if (!/^(@\/|\.)/.test(specifier)) return undefined;
  const basePath = specifier.startsWith('@/')
    ? path.join(context.cwd, specifier.slice(2))
    : path.resolve(path.dirname(importerPath), specifier);
  return SOURCE_SUFFIXES.map((suffix) => basePath + suffix).find((file) => fs.existsSync(file));
}

/** Returns the function, class or initializer that `program` declares under `name`. */
function findTopLevelValue(program, name) {
  const declaration = program.body
    .map((statement) => statement.declaration ?? statement)
    .flatMap((statement) => statement.declarations ?? statement)
    .findLast((candidate) => candidate.id?.name === name);
  return declaration?.init ?? declaration;
}

function isJsThreadExport({ specifier, name, importerPath }, context) {
  const filePath = resolveProjectFile(specifier, importerPath, context);
  if (filePath === undefined) return false;

  const program = parseFile(filePath, context);
  const value = findTopLevelValue(program, name);
  if (isFunction(value)) return !hasWorkletDirective(program) && !hasWorkletDirective(value.body);
  if (value !== undefined) return value.type === 'ClassDeclaration';

  const reexports = program.body.filter(({ type, source }) => type.startsWith('Export') && source);
  return reexports.some(({ source, specifiers }) => {
    const originalName = specifiers
      ? specifiers.find(({ exported }) => exported.name === name)?.local.name
      : name;
    const reexport = { specifier: source.value, name: originalName, importerPath: filePath };
    return originalName !== undefined && isJsThreadExport(reexport, context);
  });
}

function isStateSetter({ node, name }) {
  return getCalleeName(node.init) === 'useState' && node.id.elements?.[1] === name;
}

/**
 * Returns whether `variable` is a function or class that exists only on the JS thread. Parameters,
 * package imports and the results of other calls are unknown, and give false.
 */
function isJsThreadFunction(variable, context) {
  const definition = variable?.defs.at(-1);
  if (definition === undefined || definition.type === 'Parameter') return false;
  if (definition.type === 'ClassName' || isStateSetter(definition)) return true;

  if (definition.node.type === 'ImportSpecifier') {
    const specifier = definition.parent.source.value;
    const name = definition.node.imported.name;
    return isJsThreadExport({ specifier, name, importerPath: context.filename }, context);
  }

  const value = definition.node.init ?? definition.node;
  const candidate = getCalleeName(value) === 'useCallback' ? value.arguments[0] : value;
  return isFunction(candidate) && !isWorklet(candidate, context.sourceCode);
}

module.exports = { isJsThreadFunction };
