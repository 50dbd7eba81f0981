// Each `get…Interfaces` function maps a module name to `{ events, methods }`.
// `methods` maps a name to `{ argumentTypes, result }` as JavaScript sees them.

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { listProjectFiles, readProjectFile } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

export const KOTLIN_FILES = listProjectFiles('android/app/src', /\.kt$/);
export const SWIFT_FILES = listProjectFiles('ios/Verso', /\.swift$/);

const LANGUAGES = { js: 'JavaScript', kt: 'kotlin', swift: 'swift' };

// The parameter types that React Native converts. Any other type is kept as it
// is spelled, so that the comparison fails.
const JAVASCRIPT_TYPES = {
  Int: 'number',
  NSNumber: 'number',
  'nonnull NSNumber *': 'number',
  String: 'string',
  'NSString *': 'string',
  ReadableArray: 'array',
};
const PROMISE_SUFFIX =
  /(^|,)(Promise|RCTPromiseResolveBlock,RCTPromiseRejectBlock)$/;

export function parseSourceFile(file) {
  return parse(LANGUAGES[file.split('.').pop()], readProjectFile(file)).root();
}

export function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

const findByKind = (node, kind) => node.findAll({ rule: { kind } });

function describeMethod(parameterTypes, isSynchronous) {
  const typeList = parameterTypes.join(',');
  const asynchronousResult = PROMISE_SUFFIX.test(typeList) ? 'promise' : 'void';
  return {
    argumentTypes: typeList
      .replace(PROMISE_SUFFIX, '')
      .split(',')
      .filter(Boolean)
      .map(type => JAVASCRIPT_TYPES[type] ?? type),
    result: isSynchronous ? 'value' : asynchronousResult,
  };
}

function collectInterfaces(files, namePattern, eventPattern, parseMethod) {
  return Object.fromEntries(
    files.flatMap(file => {
      const root = parseSourceFile(file);
      const methods = findByKind(root, 'function_declaration')
        .map(node => parseMethod(node.text()))
        .filter(Boolean);
      return findCaptures(root.text(), namePattern).map(name => [
        name,
        {
          events: findCaptures(root.text(), eventPattern),
          methods: Object.fromEntries(methods),
        },
      ]);
    }),
  );
}

export function getKotlinInterfaces() {
  return collectInterfaces(
    KOTLIN_FILES,
    /const val NAME = "(\w+)"/g,
    /_EVENT = "(\w+)"/g,
    text => {
      const match = text.match(/^@ReactMethod(.*?)fun (\w+)\((.*?)\)(: | .)/s);
      if (!match) {
        return null;
      }
      const [, options, name, parameters, suffix] = match;
      const isSynchronous = options.includes('SynchronousMethod = true');
      // React Native refuses to load a module in which these two differ.
      if (isSynchronous !== (suffix !== ' {')) {
        throw new Error(`${name} must return Unit unless it is synchronous`);
      }
      const types = findCaptures(parameters, /: (\w+)/g);
      return [name, describeMethod(types, isSynchronous)];
    },
  );
}

/** Adds the Objective-C `selector` to each method. */
export function getSwiftInterfaces() {
  return collectInterfaces(
    SWIFT_FILES,
    /@objc\((\w+)\)\s+final class/g,
    /Event = "(\w+)"/g,
    text => {
      const match = text.match(/^@objc func (\w+)\((.*?)\)( ->)?/s);
      if (!match) {
        return null;
      }
      const [, name, parameters, arrow] = match;
      const types = findCaptures(parameters, /: (?:@escaping )?(\w+)/g);
      const labels = findCaptures(parameters, /(\w+)(?: \w+)?:/g);
      const selector =
        name + labels.map(label => `${label.replace(/^_$/, '')}:`).join('');
      return [name, { ...describeMethod(types, Boolean(arrow)), selector }];
    },
  );
}

/** Maps a module name to the `methods` that NativeModules.m declares. */
export function getObjectiveCMethods() {
  const source = readProjectFile('ios/Verso/NativeModules.m');
  const modules = source.matchAll(/RCT_EXTERN_MODULE\((\w+)(.*?)@end/gs);
  return Object.fromEntries(
    Array.from(modules, ([, moduleName, body]) => {
      const methods = Array.from(
        body.matchAll(/RCT_EXTERN_(\w*)METHOD\(((\w+).*?)\)\n\n/gs),
        ([, synchronousInfix, signature, name]) => {
          const types = findCaptures(signature, /:\((.*?)\)/g);
          const selector = findCaptures(signature, /(\w+:)/g).join('') || name;
          const method = describeMethod(types, Boolean(synchronousInfix));
          return [name, { ...method, selector }];
        },
      );
      return [moduleName, Object.fromEntries(methods)];
    }),
  );
}

/** Returns the native calls and subscriptions of src/platform/. */
export function getJavaScriptUsage() {
  const calls = [];
  const subscriptions = [];
  for (const file of listProjectFiles('src/platform', /\.js$/)) {
    const root = parseSourceFile(file);
    for (const node of root.findAll('NativeModules.$MODULE.$NAME($$$ARGS)')) {
      calls.push({
        file,
        moduleName: node.getMatch('MODULE').text(),
        methodName: node.getMatch('NAME').text(),
        argumentCount: node
          .getMultipleMatches('ARGS')
          .filter(argument => argument.isNamed()).length,
      });
    }
    for (const node of root.findAll(
      'addNativeListener(NativeModules.$MODULE, $EVENT, $$$)',
    )) {
      subscriptions.push({
        moduleName: node.getMatch('MODULE').text(),
        eventName: node.getMatch('EVENT').text().slice(1, -1),
      });
    }
  }
  return { calls, subscriptions };
}
