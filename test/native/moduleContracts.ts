import ts from 'typescript';

/** What JavaScript and native code must agree on. Lists are sorted. */
interface ModuleContract {
  moduleName: string | undefined;
  /** For example `async start(1)`, `stop(0)` or `isSupported`; the number counts the parameters. */
  members: string[];
  eventNames: string[];
}

function formatFunction(name: string, isAsync: boolean, parameterCount: number): string {
  return `${isAsync ? 'async ' : ''}${name}(${parameterCount})`;
}

function formatBindingMember(member: ts.ClassElement): string {
  const name = member.name?.getText() ?? '';
  if (!ts.isMethodDeclaration(member)) return name;
  return formatFunction(
    name,
    member.type?.getText().startsWith('Promise<') ?? false,
    member.parameters.length,
  );
}

/** Reads a module's index.ts. A member with a `@platform` tag belongs to that platform only. */
export function readBindingContract(source: string, platform: string): ModuleContract {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const isOnPlatform = (node: ts.Node) =>
    ts.getJSDocTags(node).every((tag) => tag.tagName.text !== 'platform' || tag.comment === platform);

  const classMembers = statements.filter(ts.isClassDeclaration).flatMap(({ members }) => [...members]);
  const eventMembers = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Events'))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? [...type.members] : []));

  return {
    moduleName: /require(?:Optional)?NativeModule<\w+>\(\s*'(\w+)'/.exec(source)?.[1],
    members: classMembers.filter(isOnPlatform).map(formatBindingMember).sort(),
    eventNames: eventMembers
      .filter(isOnPlatform)
      .map((member) => member.name?.getText() ?? '')
      .sort(),
  };
}

/** Matches a definition and its closure's parameters: `(a: A) in` in Swift, `a: A ->` in Kotlin. */
const FUNCTION_PATTERN =
  /\b(Async)?Function(?:<[^(]+>)?\("(\w+)"\)(?: Coroutine)? \{\s*(?:\[[^\]]*\]\s*)?(\([^)]*\)|\w+: [^\n]*->)?/g;

function countParameters(parameterList = ''): number {
  return parameterList.match(/\w+: (?!Promise\b)/g)?.length ?? 0;
}

/** Reads the Swift or Kotlin file that holds a module's `definition()`. */
export function readNativeContract(source: string): ModuleContract {
  const functions = [...source.matchAll(FUNCTION_PATTERN)].map(([, asyncPrefix, name = '', parameterList]) =>
    formatFunction(name, asyncPrefix !== undefined, countParameters(parameterList)),
  );
  const properties = source.match(/(?<=\b(?:Constant|Property)\(")\w+/g) ?? [];
  const eventList = /\bEvents\(([^)]*)\)/.exec(source)?.[1] ?? '';

  return {
    moduleName: /\bName\("(\w+)"\)/.exec(source)?.[1],
    members: [...functions, ...properties].sort(),
    eventNames: (eventList.match(/\w+/g) ?? []).sort(),
  };
}
