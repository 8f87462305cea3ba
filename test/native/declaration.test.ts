import ts from 'typescript';

import {
  findCaptures,
  KOTLIN_DIRECTORY,
  MODULE_DIRECTORY,
  readText,
  SWIFT_DIRECTORY,
} from './nativeSources';

const declarationText = readText(MODULE_DIRECTORY, 'FileAccessModule.ts');
const declaration = ts.createSourceFile('a.ts', declarationText, ts.ScriptTarget.Latest, true);
const kotlinText = readText(KOTLIN_DIRECTORY, 'FileAccessModule.kt');
const swiftText = readText(SWIFT_DIRECTORY, 'FileAccessModule.swift');

const TYPESCRIPT_TYPE_BY_NATIVE_TYPE = {
  Int: 'number',
  Boolean: 'boolean',
  String: 'string',
  'String?': 'string | null',
  'List<String>': 'string[]',
  '[String]': 'string[]',
};

function getMembers(interfaceName) {
  return declaration.statements.find((node) => node.name?.text === interfaceName).members;
}

function listDeclaredFunctions(interfaceName) {
  return [...getMembers('CommonFileAccess'), ...getMembers(interfaceName)]
    .filter((member) => member.name.text !== 'addListener')
    .map((member) => ({
      name: member.name.text,
      isAsync: member.type.getText().startsWith('Promise<'),
      parameterTypes: member.parameters.map((parameter) =>
        parameter.type.getText().replace('MediaCollection', 'string'),
      ),
    }));
}

/** `pattern` captures the `Async` prefix, the name and the closure's parameter list. */
function listNativeFunctions(sourceText, pattern) {
  return [...sourceText.matchAll(pattern)].map(([, asyncPrefix, name, parameters = '']) => ({
    name,
    isAsync: asyncPrefix !== undefined,
    parameterTypes: findCaptures(parameters, /: ([^\s,]+)/g)
      .filter((type) => type !== 'Promise')
      .map((type) => TYPESCRIPT_TYPE_BY_NATIVE_TYPE[type]),
  }));
}

const sortByName = (functions) => functions.sort((a, b) => a.name.localeCompare(b.name));

test.each([
  [
    'Kotlin',
    'AndroidFileAccess',
    kotlinText,
    /\b(Async)?Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)? \{(?: (\w+: .*?) ->)?/g,
  ],
  ['Swift', 'IosFileAccess', swiftText, /\b(Async)?Function\("(\w+)"\) \{ \((.*?)\)/g],
])('%s defines the functions and parameter types of %s', (_language, name, text, pattern) => {
  expect(sortByName(listNativeFunctions(text, pattern))).toEqual(
    sortByName(listDeclaredFunctions(name)),
  );
});

test.each([
  ['Kotlin', kotlinText],
  ['Swift', swiftText],
])('%s names the module as JavaScript requires it', (_language, sourceText) => {
  expect(findCaptures(sourceText, /\bName\("(\w+)"\)/g)).toEqual(
    findCaptures(readText(MODULE_DIRECTORY, 'index.ts'), /MODULE_NAME = '(\w+)'/g),
  );
});

test('Kotlin defines and sends the declared event', () => {
  const [eventName] = findCaptures(declarationText, /eventName: '(\w+)'/g);
  expect(findCaptures(kotlinText, /(?:Events|sendEvent)\("(\w+)"\)/g)).toEqual([
    eventName,
    eventName,
  ]);
});

test.each([
  ['Kotlin', 'all', kotlinText, () => true],
  ['Swift', 'required', swiftText, (member) => member.questionToken === undefined],
])('%s defines %s props of the drag view', (_language, _scope, sourceText, isExpected) => {
  const propNames = getMembers('DragSourceViewProps')
    .filter((member) => member.name.text !== 'children' && isExpected(member))
    .map((member) => member.name.text);
  expect(findCaptures(sourceText, /\bProp\("(\w+)"\)/g)).toEqual(propNames);
});
