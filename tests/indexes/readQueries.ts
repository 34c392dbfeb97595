import path from 'node:path';
import ts from 'typescript';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['domain', 'features', 'functions/src', 'shared'];

/** Calls that change which index serves a query. Only the first two are read. */
const CLAUSE_NAMES = ['where', 'orderBy', 'limitToLast', 'aggregate', 'getAggregateFromServer'];
const PAGINATION_NAMES = ['limit', 'startAt', 'startAfter', 'endAt', 'endBefore'];

class UnreadableQueryError extends Error {}

const sourceFiles = ts.sys
  .readDirectory(ROOT_DIRECTORY, ['.ts', '.tsx'], ['**/*.test.*'], SOURCE_DIRECTORIES)
  .map((file) => ts.createSourceFile(file, ts.sys.readFile(file), ts.ScriptTarget.Latest, true));
const nodes = sourceFiles.flatMap(listDescendants);
const variableNodes = nodes.filter(isVariable);

/**
 * Reads the queries of both Firestore SDKs from the source. A query is `{ collection, clauses }`,
 * and a clause is a field with an operator or a direction, such as `['createdAt', 'desc']`.
 * `unreadableLocations` names each declaration, as `file#name`, whose query is computed.
 */
export function readQueries() {
  const queries = [];
  const unreadableLocations = new Set();
  const clauseCalls = nodes.filter((node) => CLAUSE_NAMES.includes(getCalleeName(node)));
  for (const expression of new Set(clauseCalls.map(findQueryExpression))) {
    const location = getLocation(expression);
    try {
      const variants = readVariants(expression);
      if (variants.some(({ collection }) => !collection)) throw new UnreadableQueryError();
      queries.push(...variants.map((query) => ({ ...query, location })));
    } catch (error) {
      if (!(error instanceof UnreadableQueryError)) throw error;
      unreadableLocations.add(location);
    }
  }
  return { queries, unreadableLocations: [...unreadableLocations] };
}

/** Returns the whole method chain or `query(…)` call that `node` is part of. */
function findQueryExpression(node) {
  const { parent } = node;
  if (getCalleeName(parent) === 'query' || ts.isConditionalExpression(parent)) {
    return findQueryExpression(parent);
  }
  return ts.isPropertyAccessExpression(parent) && isQueryMethodCall(parent.parent)
    ? findQueryExpression(parent.parent)
    : node;
}

/** Returns the possible values of a query, or of a part of one: one per conditional branch. */
function readVariants(node) {
  if (ts.isConditionalExpression(node))
    return [node.whenTrue, node.whenFalse].flatMap(readVariants);
  if (ts.isIdentifier(node))
    return readVariants(findConstantValue(node, listDescendants(findTopLevelStatement(node))));
  if (!ts.isCallExpression(node)) throw new UnreadableQueryError();
  if (isQueryMethodCall(node)) {
    return combineVariants(readVariants(node.expression.expression), readCall(node));
  }
  return readCall(node);
}

function readCall(call) {
  const name = getCalleeName(call);
  const [first, second] = call.arguments;
  if (PAGINATION_NAMES.includes(name)) return [{ clauses: [] }];
  switch (name) {
    case 'query':
      return call.arguments.map(readVariants).reduce(combineVariants);
    case 'getCollection':
      return [{ collection: readDefinitionPath(second), clauses: [] }];
    case 'collection':
      return [{ collection: readPath(first), clauses: [] }];
    case 'where':
      return [{ clauses: [[readField(first), readString(second)]] }];
    case 'orderBy':
      return [{ clauses: [[readField(first), second ? readString(second) : 'asc']] }];
    default:
      return findReturnValues(call).flatMap(readVariants);
  }
}

function combineVariants(queries, parts) {
  return queries.flatMap((query) =>
    parts.map(({ clauses }) => ({ ...query, clauses: [...query.clauses, ...clauses] })),
  );
}

/** `node` is a CollectionDefinition or the name of one. */
function readDefinitionPath(node) {
  const definition = ts.isIdentifier(node) ? findConstantValue(node, variableNodes) : node;
  if (getCalleeName(definition) === 'defineCollection') return readPath(definition.arguments[0]);
  return readPath(definition.properties?.find(({ name }) => name?.text === 'path')?.initializer);
}

/** `node` is a string, or an expression such as `POSTS.path`. */
function readPath(node) {
  return node?.name?.text === 'path' ? readDefinitionPath(node.expression) : readString(node);
}

function readField(node) {
  return getCalleeName(node) === 'documentId' ? '__name__' : readString(node);
}

function readString(node) {
  if (!node || !ts.isStringLiteral(node)) throw new UnreadableQueryError();
  return node.text;
}

/** Resolves `identifier` if `candidates` has exactly one declaration of its name, a `const`. */
function findConstantValue(identifier, candidates) {
  const declarations = candidates.filter(
    (node) => isVariable(node) && node.name.text === identifier.text,
  );
  const [declaration] = declarations;
  const isConstant = declarations.length === 1 && declaration.parent.flags & ts.NodeFlags.Const;
  if (!isConstant || !declaration.initializer) throw new UnreadableQueryError();
  return declaration.initializer;
}

/** Resolves a call of a function that is declared in the same file. */
function findReturnValues(call) {
  const declaration = listFileNodes(call).find(
    (node) => ts.isFunctionDeclaration(node) && node.name?.text === call.expression.getText(),
  );
  if (!declaration) throw new UnreadableQueryError();
  return listDescendants(declaration)
    .filter(ts.isReturnStatement)
    .map(({ expression }) => expression);
}

function isVariable(node) {
  return ts.isVariableDeclaration(node) || ts.isParameter(node) || ts.isBindingElement(node);
}

function isQueryMethodCall(node) {
  const isQueryCall = [...CLAUSE_NAMES, ...PAGINATION_NAMES].includes(getCalleeName(node));
  return isQueryCall && ts.isPropertyAccessExpression(node.expression);
}

function getCalleeName(node) {
  return ts.isCallExpression(node) ? (node.expression.name ?? node.expression).text : undefined;
}

function findTopLevelStatement(node) {
  return ts.findAncestor(node, ({ parent }) => ts.isSourceFile(parent));
}

function getLocation(node) {
  const statement = findTopLevelStatement(node);
  const { name } = statement.declarationList?.declarations[0] ?? statement;
  return `${path.basename(statement.parent.fileName)}#${name?.text}`;
}

function listFileNodes(node) {
  return listDescendants(node.getSourceFile());
}

function listDescendants(root) {
  const descendants = [root];
  for (const node of descendants) ts.forEachChild(node, (child) => void descendants.push(child));
  return descendants;
}
