import {
  KOTLIN_FILES,
  SWIFT_FILES,
  findCaptures,
  getJavaScriptUsage,
  getKotlinInterfaces,
  getObjectiveCMethods,
  getSwiftInterfaces,
  parseSourceFile,
} from './support/nativeInterfaces';
import { listProjectFiles, readProjectFile } from './support/projectFiles';

const PATCHED_KOTLIN_FILES = listProjectFiles('patches', /\.patch$/).flatMap(
  file => findCaptures(readProjectFile(file), /^\+\+\+ b\/(.*\.kt)$/gm),
);

// The parser marks unexpected text as ERROR and a missing token as an empty leaf.
function findSyntaxErrorLines(node) {
  const { start, end } = node.range();
  return node.kind() === 'ERROR' || start.index === end.index
    ? [start.line + 1]
    : node.children().flatMap(findSyntaxErrorLines);
}

const sortUnique = values => [...new Set(values)].sort();

it.each([...KOTLIN_FILES, ...SWIFT_FILES, ...PATCHED_KOTLIN_FILES])(
  '%s parses',
  file => {
    expect(findSyntaxErrorLines(parseSourceFile(file))).toEqual([]);
  },
);

describe.each([
  {
    platform: 'android',
    getInterfaces: getKotlinInterfaces,
    otherPlatformPattern: /\/ios\w+\.js$/,
    rowFile: KOTLIN_FILES.find(file => file.endsWith('AudioTable.kt')),
    rowFieldPattern: /put(?:String)?\("(\w+)"/g,
  },
  {
    platform: 'ios',
    getInterfaces: getSwiftInterfaces,
    otherPlatformPattern: /\/android\w+\.js$/,
    rowFile: 'ios/Verso/MediaLibraryModule.swift',
    rowFieldPattern: /row\["(\w+)"\]/g,
  },
])('$platform modules', options => {
  const { calls, subscriptions } = getJavaScriptUsage();
  const interfaces = Object.entries(options.getInterfaces());

  it('export exactly the methods and argument counts that JavaScript calls', () => {
    const calledSignatures = calls
      .filter(call => !options.otherPlatformPattern.test(call.file))
      .map(
        call => `${call.moduleName}.${call.methodName}/${call.argumentCount}`,
      );
    // NativeEventEmitter calls these. On iOS, RCTEventEmitter exports them.
    const emitterSignatures = subscriptions.flatMap(({ moduleName }) =>
      options.platform === 'android'
        ? [`${moduleName}.addListener/1`, `${moduleName}.removeListeners/1`]
        : [],
    );
    const exportedSignatures = interfaces.flatMap(([moduleName, { methods }]) =>
      Object.entries(methods).map(
        ([name, { argumentTypes }]) =>
          `${moduleName}.${name}/${argumentTypes.length}`,
      ),
    );

    expect(exportedSignatures).toContain('VersoMediaLibrary.readScanPage/2');
    expect(sortUnique(exportedSignatures)).toEqual(
      sortUnique([...calledSignatures, ...emitterSignatures]),
    );
  });

  it('emit exactly the events that JavaScript subscribes to', () => {
    const emittedEvents = interfaces.flatMap(([moduleName, { events }]) =>
      events.map(eventName => ({ moduleName, eventName })),
    );

    expect(emittedEvents).toHaveLength(2);
    expect(new Set(emittedEvents)).toEqual(new Set(subscriptions));
  });

  it('return exactly the row fields that JavaScript reads', () => {
    const converterSource = readProjectFile(
      `src/platform/mediaLibrary/${options.platform}Records.js`,
    );
    const nativeFields = findCaptures(
      readProjectFile(options.rowFile),
      options.rowFieldPattern,
    );

    expect(nativeFields).toContain('sourceId');
    expect(sortUnique(nativeFields)).toEqual(
      sortUnique(findCaptures(converterSource, /\brow\.(\w+)/g)),
    );
  });
});

it('declares every Swift method in Objective-C with the same selector and types', () => {
  const swiftMethods = Object.entries(getSwiftInterfaces()).map(
    ([moduleName, { methods }]) => [moduleName, methods],
  );

  expect(getObjectiveCMethods()).toEqual(Object.fromEntries(swiftMethods));
});

it('uses the same argument and result types in Kotlin and Swift', () => {
  const kotlinInterfaces = getKotlinInterfaces();
  const sharedInterfaces = Object.entries(getSwiftInterfaces()).filter(
    ([name]) => name in kotlinInterfaces,
  );

  for (const [name, { methods }] of sharedInterfaces) {
    for (const [methodName, method] of Object.entries(methods)) {
      expect(method).toMatchObject(kotlinInterfaces[name].methods[methodName]);
    }
  }
});

it('registers every Kotlin module in VersoPackage', () => {
  const classNames = KOTLIN_FILES.flatMap(file =>
    findCaptures(file, /(\w+Module)\.kt$/g),
  ).sort();
  const source = readProjectFile(
    KOTLIN_FILES.find(file => file.endsWith('VersoPackage.kt')),
  );

  expect(findCaptures(source, /(\w+)\.NAME -> \1\(/g)).toEqual(classNames);
  expect(findCaptures(source, /(\w+)\.NAME[,)]/g)).toEqual(classNames);
});
