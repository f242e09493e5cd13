import { errors, isErrorCode, type ErrorCode } from '@city-market/core/errors';
import type { Localised } from '@city-market/core/language';
import { usePreferences } from '@/stores/preferences';

type FailureKind = 'refused' | 'offline' | 'timeout';

const unanswered: Record<Exclude<FailureKind, 'refused'>, Localised> = {
  offline: {
    ar: 'لا يوجد اتصال. تحقق من الإنترنت وحاول مرة أخرى',
    en: 'No connection. Check your internet and try again',
  },
  timeout: {
    ar: 'تأخر الرد أكثر من المعتاد. حاول مرة أخرى',
    en: 'This is taking too long. Try again',
  },
};

interface ErrorReply extends Record<string, unknown> {
  code?: string;
  message?: string;
  fields?: Record<string, string>;
}

/** A request that the server refused or never answered. */
export class ApiFailure extends Error {
  readonly code: ErrorCode | undefined;
  /** A message for each field at fault, keyed by its dotted path. */
  readonly fields: Record<string, string>;
  /** Whatever else the refusal said, such as the stock that is left. */
  readonly details: Record<string, unknown>;

  constructor(
    readonly kind: FailureKind,
    readonly status?: number,
    reply: ErrorReply = {},
  ) {
    const { code = '', message = kind, fields = {}, ...details } = reply;
    super(message);
    this.code = isErrorCode(code) ? code : undefined;
    this.fields = fields;
    this.details = details;
  }
}

/** Whether the server refused with one of these codes, or with any when none is named. */
export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is ApiFailure {
  if (!(error instanceof ApiFailure) || error.kind !== 'refused') return false;
  return codes.length === 0 || codes.some((code) => code === error.code);
}

/** Words any error in the user's language. */
export function describeFailure(error: unknown): string {
  const { language } = usePreferences.getState();
  if (!(error instanceof ApiFailure)) return errors.server_error[language];
  if (error.kind !== 'refused') return unanswered[error.kind][language];
  return errors[error.code ?? 'server_error'][language];
}
