import ts from 'typescript';

export interface IndexField {
  readonly fieldPath: string;
  readonly order: string;
}

/** What decides the index that a query needs. */
export interface QueryShape {
  readonly equalityFields: readonly string[];
  readonly sortFields: readonly IndexField[];
  readonly isCollectionGroup: boolean;
  /** `null` when the source does not name the collection in the query's own expression. */
  readonly collectionName: string | null;
}

/** A function or method call, with those of its arguments that are string literals. */
interface Call {
  readonly name: string;
  readonly literals: readonly (string | null)[];
}

const EQUALITY_OPERATORS = ['==', 'in'];

/**
 * Finds the queries that `sources` write with literal field names, in the client or the Admin SDK's syntax.
 * A query that extends a named variable or function includes that declaration's constraints.
 */
export function findQueryShapes(sources: readonly string[]): QueryShape[] {
  const nodes = sources.flatMap((source) => listNodes(ts.createSourceFile('', source, ts.ScriptTarget.Latest, true)));
  const declarations = nodes.filter((node) => ts.isVariableDeclaration(node) || ts.isFunctionDeclaration(node));

  function findDeclaredValue(identifier: ts.Identifier): ts.Node | undefined {
    const candidates = declarations.filter(({ name }) => name?.getText() === identifier.text);
    const variable = candidates
      .filter(ts.isVariableDeclaration)
      .findLast((node) => node.getSourceFile() === identifier.getSourceFile() && node.end <= identifier.pos);
    return (
      variable?.initializer ??
      candidates.find(ts.isFunctionDeclaration)?.body?.statements.find(ts.isReturnStatement)?.expression
    );
  }

  function listCalls(node: ts.Node | undefined): Call[] {
    if (node && ts.isIdentifier(node)) return listCalls(findDeclaredValue(node));
    if (!node || !ts.isCallExpression(node)) return [];
    const name = getCalleeName(node);
    if (name === 'query') return node.arguments.flatMap(listCalls);
    const receiver = ts.isPropertyAccessExpression(node.expression) ? node.expression.expression : node.expression;
    return [
      ...listCalls(receiver),
      { name, literals: node.arguments.map((argument) => (ts.isStringLiteral(argument) ? argument.text : null)) },
    ];
  }

  return nodes
    .filter(isQueryExpression)
    .map((node) => buildShape(listCalls(node)))
    .filter(({ equalityFields, sortFields }) => equalityFields.length + sortFields.length > 0);
}

function listNodes(node: ts.Node): ts.Node[] {
  return [node, ...node.getChildren().flatMap(listNodes)];
}

function getCalleeName({ expression }: ts.CallExpression): string {
  return (ts.isPropertyAccessExpression(expression) ? expression.name : expression).getText();
}

/** `query(…)` in the client SDK; `….where(…)` and `….orderBy(…)` in the Admin SDK. */
function isQueryExpression(node: ts.Node): boolean {
  if (!ts.isCallExpression(node)) return false;
  const queryNames = ts.isPropertyAccessExpression(node.expression) ? ['where', 'orderBy'] : ['query'];
  return queryNames.includes(getCalleeName(node));
}

function buildShape(calls: readonly Call[]): QueryShape {
  const equalityFields: string[] = [];
  const rangeFields: string[] = [];
  const sortFields: IndexField[] = [];
  for (const {
    name,
    literals: [fieldPath, modifier],
  } of calls) {
    if (!fieldPath) continue;
    if (name === 'orderBy') sortFields.push({ fieldPath, order: modifier === 'desc' ? 'DESCENDING' : 'ASCENDING' });
    if (name === 'where') (EQUALITY_OPERATORS.includes(modifier ?? '') ? equalityFields : rangeFields).push(fieldPath);
  }
  // Firestore sorts by a range field even without an orderBy for it.
  for (const fieldPath of rangeFields) {
    if (!sortFields.some((field) => field.fieldPath === fieldPath)) sortFields.push({ fieldPath, order: 'ASCENDING' });
  }
  const collectionCall = calls.findLast(({ name }) => name === 'collection' || name === 'collectionGroup');
  return {
    equalityFields,
    sortFields,
    isCollectionGroup: collectionCall?.name === 'collectionGroup',
    collectionName: collectionCall?.literals.at(-1) ?? null,
  };
}
