import type { ErrorEvent, Exception, StackFrame } from '@sentry/browser';
import { ERROR_WORDS } from './error-words';

const GAP = '…';
const MAX_WORDS = 60;
const WORD = /^\(?([A-Za-z]+(?:['/][A-Za-z])?)\)?[.,:;]?$/;
const ERROR_CODE = /^(?:SQLITE|ERR)_[A-Z_]+:?$/;
const STATUS = /^(?:code|status) \d{1,4}[.,:]?$/;
const ERROR_TYPE = /^[A-Za-z0-9]*(?:Error|Exception|Rejection)$/;
const IDENTIFIER = /^[A-Za-z_$][\w$]*$/;
const SCRIPT = /\/([\w-]+\.(?:jsbundle|bundle|js))(?:$|[?/])/;

/**
 * Keeps only the common words of error messages. No pattern could tell a Wi-Fi name from prose, and
 * a host, an address or an app's id is never one such word. `names` go even if made of these words.
 */
export function scrubText(text: string, names: readonly string[]): string {
  const ownWords = new Set(
    names.filter((name) => text.includes(name)).flatMap((name) => name.split(/\W+/)),
  );
  const words = text.replaceAll('’', "'").trim().split(/\s+/, MAX_WORDS);
  const isCommon = (word: string, at: number) =>
    ERROR_WORDS.has(WORD.exec(word)?.[1]?.toLowerCase() ?? '') ||
    ERROR_CODE.test(word) ||
    STATUS.test(`${words[at - 1]} ${word}`);
  const isOwn = (word: string) => word.split(/\W+/).some((part) => part && ownWords.has(part));
  return words
    .map((word, at) => (isCommon(word, at) && !isOwn(word) ? word : GAP))
    .filter((word, at, all) => word !== GAP || all[at - 1] !== GAP)
    .join(' ');
}

/** A path may hold the address of a development server, or the id of this install's folder. */
function scriptOf(path = ''): string | undefined {
  const script = SCRIPT.exec(path)?.[1];
  return script && `app:///${script}`;
}

function scrubFrame(frame: StackFrame, message: string): StackFrame {
  const { function: name = '', lineno, colno, in_app } = frame;
  // The stack begins with the message, whose later lines may have been taken for frames.
  const isCode = IDENTIFIER.test(name) && !message.includes(name);
  const filename = scriptOf(frame.filename);
  return { filename, function: isCode ? name : '?', lineno, colno, in_app };
}

function scrubException(exception: Exception, names: readonly string[]): Exception {
  const { type = '', value = '', mechanism, stacktrace } = exception;
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: scrubText(value, names),
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => scrubFrame(frame, value)),
    },
  };
}

/** Builds the report afresh, so that a field which Sentry adds one day stays behind by itself. */
export const scrubEvent = (event: ErrorEvent, names: readonly string[]): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: 'javascript',
  level: event.level,
  release: event.release,
  environment: event.environment,
  message: event.message && scrubText(event.message, names),
  exception: event.exception && {
    values: event.exception.values?.map((exception) => scrubException(exception, names)),
  },
  debug_meta: event.debug_meta && {
    images: event.debug_meta.images?.map(({ debug_id, code_file }) => ({
      type: 'sourcemap',
      debug_id,
      code_file: scriptOf(code_file) ?? '',
    })),
  },
});
